import { useQueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { RefreshControl, type ScrollViewProps, type ViewStyle } from 'react-native';
import { refetchAfterChange } from '../../api/refetchQueries';
import { spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { useAsyncAction } from '../useAsyncAction';

/** The width and gutters of the enclosing Screen or Dialog. */
export const ContentFrameContext = createContext<ViewStyle>({});

/** The props of a screen's main scroll view: content width, keyboard handling and pull to refresh. */
export function useScrollProps(): ScrollViewProps {
  const frameStyle = use(ContentFrameContext);
  const { colors } = useTheme();
  const queryClient = useQueryClient();
  const refresh = useAsyncAction(() => refetchAfterChange(queryClient));
  return {
    contentContainerStyle: [frameStyle, { paddingTop: spacing.sm, paddingBottom: spacing.xl }],
    // Lets a keyboard scroll content that has no focusable control.
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    refreshControl: (
      <RefreshControl refreshing={refresh.isPending} onRefresh={refresh.run} tintColor={colors.muted} />
    ),
  };
}
