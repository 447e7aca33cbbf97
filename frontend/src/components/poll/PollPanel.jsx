import { View } from 'react-native';
import { createStyleHook } from '../../theme/theme.js';
import Panel from '../Panel.jsx';
import Typography from '../Typography.jsx';

/** A poll's question under its `dateLabel` and `note`. `children` are its choices or results. */
export default function PollPanel({ dateLabel, note, question, children }) {
  const styles = useStyles();
  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <Typography variant="captionStrong" color="accent">
          {dateLabel}
        </Typography>
        <Typography variant="caption" color="muted">
          {note}
        </Typography>
      </View>
      <Typography role="heading" variant="subtitle">
        {question}
      </Typography>
      {children}
    </Panel>
  );
}

const useStyles = createStyleHook(() => ({
  panel: { gap: 8 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
}));
