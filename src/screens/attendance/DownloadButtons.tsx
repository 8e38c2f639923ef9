import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { Button, Line } from '../../components';
import { useWords } from '../../hooks/useWords';

export type ReportFormat = 'pdf' | 'xlsx';

export function DownloadButtons({ download }: { download: (format: ReportFormat) => Promise<void> }) {
  const { t } = useWords('attendance');
  const [making, setMaking] = useState<ReportFormat | null>(null);
  function make(format: ReportFormat) {
    setMaking(format);
    return download(format).finally(() => setMaking(null));
  }
  return (
    <Line>
      {(['pdf', 'xlsx'] as const).map((format) => (
        <Button
          key={format}
          kind="soft"
          size="share"
          icon={format === 'pdf' ? FileText : FileSpreadsheet}
          label={t(`download.${format}`)}
          busy={making === format}
          onPress={() => make(format)}
          needsNetwork
        />
      ))}
    </Line>
  );
}
