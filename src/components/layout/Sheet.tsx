import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../../hooks/device/useAndroidBack';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { t } from '../../i18n/i18n';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { SetBannerHiddenContext } from '../feedback/ConnectionBanner';
import { Notice } from '../feedback/Notice';
import { Row } from './Flex';

/** True inside a sheet, where a text input has to move the sheet above the keyboard. */
export const IsInSheetContext = createContext(false);

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** For a sheet that sends nothing: it shows no offline notice. */
  worksOffline?: boolean;
  children?: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

/** Open while it is mounted: `{isOpen && <Sheet … />}`. */
export function Sheet({
  title,
  onClose,
  worksOffline,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [isBannerHidden, setBannerHidden] = useState(false);
  const modalRef = useRef<BottomSheetModal>(null);
  useLayoutEffect(() => {
    const modal = modalRef.current;
    // A keyboard left open by the screen would cover the sheet.
    Keyboard.dismiss();
    modal?.present();
    return () => {
      // Unlike the library's own close on unmount, the keyboard cannot interrupt this.
      modal?.dismiss();
      Keyboard.dismiss();
    };
  }, []);
  useAndroidBack(onClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      // After an unmount the ref is null, and another sheet may already be open.
      onDismiss={() => modalRef.current && onClose()}
      // Otherwise VoiceOver reads the whole sheet as one element.
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + 12}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + 20 }]}
        >
          <Row>
            <Text grow role="heading" variant="heading">
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t('common.close')}
              variant="muted"
              onPress={onClose}
            />
          </Row>
          {!isOnline && !worksOffline && !isBannerHidden && (
            <Notice
              tone="warning"
              icon="cloud-offline-outline"
              message={t('failures.offlineSheet')}
            />
          )}
          <IsInSheetContext value>
            <SetBannerHiddenContext value={setBannerHidden}>
              {children}
            </SetBannerHiddenContext>
          </IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  handle: { width: 40, backgroundColor: colors.border },
  content: { gap: 16, paddingHorizontal: spacing.screen },
}));
