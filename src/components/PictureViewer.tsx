import { Image, type ImageSource } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState } from 'react';
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../hooks/useWords';
import { NIGHT, SPACE } from '../theme';
import { RoundButton } from './Button';
import { Line } from './layout';

const CLOSEST_ZOOM = 4;

/** Full screen, with zoom buttons that work alike for a thumb and a mouse. Drag to look around. */
export function PictureViewer({ source, label, onClose }: { source: ImageSource; label: string; onClose: () => void }) {
  const { t } = useWords('common');
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const [zoom, setZoom] = useState(1);
  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);
  function centre() {
    down.current?.scrollTo({ y: (height * (zoom - 1)) / 2, animated: false });
    across.current?.scrollTo({ x: (width * (zoom - 1)) / 2, animated: false });
  }
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      <View style={styles.backdrop}>
        <ScrollView ref={down} tabIndex={0} onContentSizeChange={centre}>
          <ScrollView ref={across} tabIndex={0} horizontal>
            <Image
              source={source}
              accessibilityLabel={label}
              contentFit="contain"
              allowDownscaling={false}
              style={{ width: width * zoom, height: height * zoom }}
            />
          </ScrollView>
        </ScrollView>
        <Line gap="lg" style={[styles.controls, { bottom: bottom + SPACE.xl }]}>
          <RoundButton
            kind="solid"
            icon={ZoomOut}
            label={t('files.zoomOut')}
            disabled={zoom === 1}
            onPress={() => setZoom(zoom - 1)}
          />
          <RoundButton
            kind="solid"
            icon={ZoomIn}
            label={t('files.zoomIn')}
            disabled={zoom === CLOSEST_ZOOM}
            onPress={() => setZoom(zoom + 1)}
          />
          <RoundButton icon={X} label={t('close')} onPress={onClose} />
        </Line>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: NIGHT.black },
  controls: { position: 'absolute', alignSelf: 'center' },
});
