import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../layout/Stack';
import { useLayout } from '../theme/useLayout';
import { ContentFrameContext } from './useScrollProps';

const UNFRAMED = {};

interface SplitViewProps {
  list: ReactElement;
  /** Shown only on a wide screen; on a phone a row opens the detail screen. Usually a ScrollContent. */
  detail: ReactNode;
}

/** List and detail side by side, inside a Screen with `width="wide"` and `scrolls={false}`. */
export function SplitView({ list, detail }: SplitViewProps): ReactElement {
  const frameStyle = use(ContentFrameContext);
  const { isWide } = useLayout();
  if (!isWide) {
    return list;
  }
  return (
    <Row fills gap="xl" align="stretch" style={frameStyle}>
      <ContentFrameContext value={UNFRAMED}>
        <View style={styles.list}>{list}</View>
        <View style={styles.detail}>{detail}</View>
      </ContentFrameContext>
    </Row>
  );
}

const styles = StyleSheet.create({ list: { flex: 4 }, detail: { flex: 5 } });
