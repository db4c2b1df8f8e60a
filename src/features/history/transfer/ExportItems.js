import { useSelector } from 'react-redux';
import MenuItem from '../../../components/MenuItem';
import { closeSheet } from '../../../components/overlay/overlays';
import { matchesCsv, rankingsCsv } from '../../../domain';
import { selectPeople } from '../historySelectors';
import { fileName, shareFile } from './share';

const EXPORTS = [
  { subject: 'rankings', icon: 'podium', line: 'each player’s placing', toCsv: rankingsCsv },
  { subject: 'matches', icon: 'table', line: 'each score', toCsv: matchesCsv },
];

/** The menu items that export `summaries`, in files named after the day of `time`. */
const ExportItems = ({ summaries, time }) => {
  const people = useSelector(selectPeople);
  return EXPORTS.map(({ subject, icon, line, toCsv }) => (
    <MenuItem
      key={subject}
      icon={icon}
      title={`Export ${subject}`}
      caption={`A CSV file with ${line}`}
      onPress={() => {
        closeSheet();
        shareFile(fileName(subject, time, 'csv'), 'text/csv', toCsv(summaries, people));
      }}
    />
  ));
};

export default ExportItems;
