import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonMessages } from '../../i18n/commonMessages';
import { IconButton } from '../Button';
import { Row } from '../layout/Stack';
import { KeyboardAwareScrollView } from '../screen/KeyboardAwareScrollView';
import { PinnedBar } from '../screen/PinnedBar';
import { ContentFrameContext } from '../screen/useScrollProps';
import { Text } from '../Text';
import { radius, size, spacing } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { createThemedStyles } from '../theme/useTheme';
import { ModalLayer } from './ModalLayer';

const CONTENT_FRAME = { paddingHorizontal: spacing.lg };

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** False when the content is its own scroll view. The dialog then takes its full height. */
  scrolls?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The modal frame: a bottom sheet on a phone and a centred panel on a wide screen. */
export function Sheet({
  title,
  onClose,
  scrolls = true,
  footer,
  children,
  overlay,
}: SheetProps & { overlay?: ReactNode }): ReactElement {
  const common = useCommonMessages();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  return (
    <ModalLayer label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.backdrop}
      >
        <View
          style={[isWide ? styles.centered : styles.bottomAligned, { paddingTop: insets.top + spacing.xl }]}
        >
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <View
            style={[
              styles.panel,
              isWide && styles.widePanel,
              !scrolls && styles.fullHeight,
              { paddingBottom: insets.bottom },
            ]}
          >
            <PinnedBar style={styles.header}>
              <Row justify="space-between">
                <Text variant="heading" headingLevel={2}>
                  {title}
                </Text>
                <IconButton icon={X} color="muted" label={common('close')} onPress={onClose} />
              </Row>
            </PinnedBar>
            <ContentFrameContext value={CONTENT_FRAME}>
              {scrolls ? (
                <KeyboardAwareScrollView contentContainerStyle={[CONTENT_FRAME, styles.content]}>
                  {children}
                </KeyboardAwareScrollView>
              ) : (
                children
              )}
            </ContentFrameContext>
            {footer ? <PinnedBar style={styles.footer}>{footer}</PinnedBar> : null}
          </View>
        </View>
      </KeyboardAvoidingView>
      {overlay}
    </ModalLayer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  centered: { flex: 1, justifyContent: 'center', paddingBottom: spacing.xl },
  bottomAligned: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    alignSelf: 'center',
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    backgroundColor: colors.background,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    overflow: 'hidden',
  },
  widePanel: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  fullHeight: { flex: 1, maxHeight: 760 },
  header: { padding: spacing.sm, paddingLeft: spacing.lg },
  content: { gap: spacing.lg, paddingBottom: spacing.lg },
  footer: { padding: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
}));
