import { compareArchiveItems } from '@coach/core/archive';
import { formatTastingsCsv } from '@coach/core/export';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { getNow } from '../../services/clock';
import { useServices } from '../../services/context';
import { readAllRecords } from '../../store/batches';
import { useDatabase } from '../../store/context';
import { tastings } from '../../store/tastings';
import { ListRow } from '../../ui/list-row';
import { showSaveError, showToast } from '../../ui/toast';
import { useExclusiveTask } from '../../ui/use-exclusive-task';

export function TastingsExportRow() {
  const database = useDatabase();
  const { files } = useServices();

  async function exportTastings() {
    const records = (await readAllRecords(database, tastings)).sort(compareArchiveItems);
    if (records.length === 0) {
      showToast('No tastings to export yet. Start your first from Home.');
      return;
    }
    const name = `wine-tastings-${getNow().day}.csv`;
    await files.saveFile({ name, mimeType: 'text/csv', text: formatTastingsCsv(records) });
  }

  const { isRunning, startTask } = useExclusiveTask(exportTastings, showSaveError);
  return (
    <ListRow
      title="Tastings as CSV"
      detail={isRunning ? 'Preparing the file…' : 'Every call and score, for a spreadsheet'}
      icon={FileSpreadsheet}
      onPress={startTask}
    />
  );
}
