import isEqual from 'lodash/isEqual';
import { memo, useMemo } from 'react';
import Avatar from '../../../components/Avatar';
import Captioned from '../../../components/Captioned';
import Card from '../../../components/Card';
import List from '../../../components/List';
import { openSheet } from '../../../components/overlay/overlays';
import Txt from '../../../components/Txt';
import { playerRecords } from '../../../domain';
import { layout } from '../../../theme/theme';
import {
  counted,
  formatRecord,
  formatScore,
  withPosition,
  withPresence,
} from '../../../utils/format';
import EntrantSheet from '../components/EntrantSheet';

const EntrantRow = memo(({ sessionId, record, positionSplit, marked }) => {
  const points = formatScore(record.scored, record.conceded);
  const figures = `Points ${points} · ${counted(record.rests, 'rest')}`;
  return (
    <Card
      label={`${withPresence(record)}, ${formatRecord(record)}, ${figures}`}
      marked={marked}
      onPress={() => openSheet(<EntrantSheet sessionId={sessionId} entrantId={record.id} />)}
      style={layout.row}
    >
      <Avatar name={record.label} tone={record.presence === 'here' ? 'accent' : 'muted'} />
      <Captioned
        title={withPresence(record)}
        caption={withPosition(figures, positionSplit && record.position)}
      />
      <Txt kind="large" tone="accent">
        {formatRecord(record)}
      </Txt>
    </Card>
  );
}, isEqual);

const EntrantsScreen = ({ session, selfId }) => {
  const records = useMemo(() => playerRecords(session), [session]);
  return (
    <List
      data={records}
      renderItem={({ item }) => (
        <EntrantRow
          sessionId={session.id}
          record={item}
          positionSplit={session.positionSplit}
          marked={item.id === selfId}
        />
      )}
    />
  );
};

export default EntrantsScreen;
