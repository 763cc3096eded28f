import { useNavigation, useRoute } from '@react-navigation/native';
import { use, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from '../layout/Stack';
import { size, spacing } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { createThemedStyles } from '../theme/useTheme';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { PinnedBar } from './PinnedBar';
import { ScreenChromeContext } from './screenChrome';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ContentFrameContext, useScrollProps } from './useScrollProps';

export interface ScreenProps extends ScreenHeaderProps {
  width?: 'column' | 'wide';
  /** False when the content is its own scroll view, such as a PagedList. */
  scrolls?: boolean;
  /** For a screen that draws its own heading. */
  isHeaderHidden?: boolean;
  /** Pinned under the header: tabs, search and filters. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  const scrollProps = useScrollProps();
  return (
    <KeyboardAwareScrollView {...scrollProps}>
      <Stack gap="xl">{children}</Stack>
    </KeyboardAwareScrollView>
  );
}

/** The frame of every screen. It owns the header, safe areas, the keyboard and the content width. */
export function Screen({
  width = 'column',
  scrolls = true,
  isHeaderHidden,
  toolbar,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const route = useRoute();
  const insets = useSafeAreaInsets();
  const { gutter, isWide } = useLayout();
  const { banners, rootScreenNames, tabScreenNames } = use(ScreenChromeContext);
  const { title } = headerProps;

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const frameStyle = useMemo<ViewStyle>(
    () => ({
      width: '100%',
      maxWidth: size[width] + 2 * gutter,
      alignSelf: 'center',
      paddingHorizontal: gutter,
    }),
    [width, gutter],
  );
  const isAboveTabBar = !isWide && tabScreenNames.includes(route.name);
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insetStyle.paddingBottom}
      style={styles.screen}
    >
      <View role="main" style={[styles.screen, insetStyle]}>
        <PinnedBar style={frameStyle}>
          {!isHeaderHidden && (
            <ScreenHeader
              {...headerProps}
              onBack={rootScreenNames.includes(route.name) ? undefined : () => navigation.goBack()}
            />
          )}
          {banners}
          {toolbar ? (
            <Stack gap="sm" style={styles.toolbar}>
              {toolbar}
            </Stack>
          ) : null}
        </PinnedBar>
        <ContentFrameContext value={frameStyle}>
          <Stack gap="none" fills>
            {scrolls ? <ScrollContent>{children}</ScrollContent> : children}
          </Stack>
        </ContentFrameContext>
        {footer ? (
          <View style={styles.footer}>
            <PinnedBar style={frameStyle}>{footer}</PinnedBar>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  toolbar: { paddingBottom: spacing.xs },
  footer: { paddingVertical: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
}));
