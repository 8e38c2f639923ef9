import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import { ActivityIndicator, View } from 'react-native';
import { Glyph, Line, RoundButton, Text, Touch } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useOpenFile } from '../../services/files/stored';
import { StoredPicture, useTileStyles } from './StoredPicture';

function PdfTile({ path, label }: { path: string; label: string }) {
  const styles = useTileStyles();
  const open = useOpenFile();
  return (
    <Touch disabled={open.busy} onPress={() => open.run(path)} style={[styles.tile, styles.square]}>
      {open.busy ? <ActivityIndicator aria-hidden /> : <Glyph icon={FileText} ink="accent" size={32} />}
      <Text kind="small" center>
        {label}
      </Text>
    </Touch>
  );
}

/** A record's photos and PDFs, each of which opens on a tap. */
export function FileTiles({ paths, onRemove }: { paths: readonly string[]; onRemove?: (path: string) => unknown }) {
  const { t } = useWords('common');
  const styles = useTileStyles();
  if (paths.length === 0) return null;
  return (
    <Line wrap gap="md">
      {paths.map((path, index) => {
        const isPdf = path.endsWith('.pdf');
        const name = t(isPdf ? 'files.pdf' : 'files.photo', { number: index + 1 });
        return (
          <View key={path}>
            {isPdf ? <PdfTile path={path} label={name} /> : <StoredPicture path={path} label={name} />}
            {onRemove && (
              <View style={styles.corner}>
                <RoundButton
                  kind="danger"
                  icon={X}
                  label={t('files.remove', { name })}
                  onPress={() => onRemove(path)}
                />
              </View>
            )}
          </View>
        );
      })}
    </Line>
  );
}
