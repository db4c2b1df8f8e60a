import { useState } from 'react';
import { View } from 'react-native';
import Chip from '../../../components/Chip';
import Sheet from '../../../components/overlay/Sheet';
import Txt from '../../../components/Txt';
import { entitiesOf, playerRecords } from '../../../domain';
import { layout } from '../../../theme/theme';
import { withPresence } from '../../../utils/format';
import PresenceItems from './PresenceItems';

const PresenceSheet = ({ title, session }) => {
  const [chosen, setChosen] = useState(null);
  const players = playerRecords(session);
  const records = entitiesOf(session).map(entity => ({
    ...entity,
    presence: players.find(({ id }) => id === entity.entrantIds[0]).presence,
  }));
  return (
    <Sheet title={title} footer={chosen && <PresenceItems session={session} record={chosen} />}>
      <Txt tone="muted">Who is it?</Txt>
      <View style={layout.wrap}>
        {records.map(record => (
          <Chip
            key={record.id}
            text={withPresence(record)}
            chosen={record.id === chosen?.id}
            onPress={() => setChosen(record)}
          />
        ))}
      </View>
    </Sheet>
  );
};

export default PresenceSheet;
