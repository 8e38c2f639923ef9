import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Glyph, Touch } from '../../components';
import { PictureViewer } from '../../components/PictureViewer';
import { useWords } from '../../hooks/useWords';
import { usePictureUri } from '../../services/files/stored';
import { CORNER, themed, usePalette } from '../../theme';

interface Props {
  path: string;
  label: string;
  /** Its size; a 96 square unless given. */
  style?: StyleProp<ViewStyle>;
  fit?: 'cover' | 'contain';
}

/** A picture by its media path. A tap opens it full screen. */
export function StoredPicture({ path, label, style, fit = 'cover' }: Props) {
  const { t } = useWords('common');
  const styles = useTileStyles();
  const { data: uri, error, refetch } = usePictureUri(path);
  const { muted } = usePalette();
  const [loadedUri, setLoadedUri] = useState<string | null>(null);
  const [failedUri, setFailedUri] = useState<string>();
  const [isOpen, setOpen] = useState(false);
  const tileStyle = [styles.tile, style ?? styles.square];

  if (uri ? uri === failedUri : error) {
    return (
      <Touch aria-label={t('files.reload', { name: label })} onPress={() => refetch()} style={tileStyle}>
        <Glyph icon={ImageOff} />
      </Touch>
    );
  }
  // Links change and files do not, so the phone caches by path.
  const source = { uri, cacheKey: path };
  return (
    <>
      <Touch aria-label={label} disabled={!uri} onPress={() => setOpen(true)} style={tileStyle}>
        {uri !== loadedUri && <ActivityIndicator aria-hidden color={muted} />}
        {uri ? (
          <Image
            source={source}
            accessibilityLabel={label}
            contentFit={fit}
            onLoad={() => setLoadedUri(uri)}
            onError={() => setFailedUri(uri)}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </Touch>
      {isOpen && <PictureViewer source={source} label={label} onClose={() => setOpen(false)} />}
    </>
  );
}

export const useTileStyles = themed((palette) => ({
  tile: {
    borderRadius: CORNER.control,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.tones.plain.ground,
  },
  square: { width: 96, height: 96 },
  corner: { position: 'absolute', top: -6, right: -6 },
}));
