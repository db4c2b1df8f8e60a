import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Sheet from '../../../components/overlay/Sheet';
import Podium from '../../../components/ranking/Podium';
import Txt from '../../../components/Txt';
import { LIMITS } from '../../../domain';
import { color, layout, space } from '../../../theme/theme';
import { TableHead, TableRow, useColumns } from '../components/Table';
import { figuresOf, rankingText } from '../wording';
import { fileName, sharePicture, shareText } from './share';

// Any one session fits. A season of hundreds would make a picture too tall for a phone's memory.
const MOST_PICTURED = LIMITS.players.max;

/** Previews a ranking as a picture, and shares it as that or as text. `time` dates the file. */
const ShareSheet = ({ title, subtitle, rows, order = 'wins', time }) => {
  const poster = useRef(null);
  const [busy, setBusy] = useState(false);
  const columns = useColumns(rows, order);
  const sending = send => async () => {
    setBusy(true);
    await send();
    setBusy(false);
  };
  const footer = (
    <View style={layout.row}>
      <Button
        title="As text"
        kind="plain"
        disabled={busy}
        onPress={sending(() => shareText(rankingText({ title, subtitle, rows })))}
        style={layout.fill}
      />
      <Button
        title="As picture"
        disabled={busy}
        onPress={sending(() => sharePicture(fileName('ranking', time, 'png'), poster))}
        style={layout.fill}
      />
    </View>
  );
  return (
    <Sheet title="Share ranking" footer={footer}>
      <View ref={poster} collapsable={false} style={styles.poster}>
        <View style={styles.band}>
          <Txt kind="title" tone="onAccent">
            {title}
          </Txt>
          <Txt kind="label" tone="onAccent">
            {subtitle}
          </Txt>
        </View>
        <View style={styles.body}>
          <Podium rows={rows} figure={row => figuresOf(row)[order]} />
          <TableHead columns={columns} />
          {rows.slice(0, MOST_PICTURED).map(row => (
            <TableRow key={row.id} row={row} columns={columns} />
          ))}
          <Txt kind="caption" tone="muted" centered style={styles.credit}>
            {rows.length > MOST_PICTURED && `The first ${MOST_PICTURED} of ${rows.length} · `}
            Doubles Bracket
          </Txt>
        </View>
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  poster: { backgroundColor: color.page },
  band: { padding: space.md, backgroundColor: color.accent },
  body: { padding: space.md },
  credit: { marginTop: space.sm },
});

export default ShareSheet;
