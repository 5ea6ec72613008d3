import { AppText, ListRow } from '../../../Control';
import { formatDayAs } from '../../../Core/dateFormat';

const FreeDayRow = ({ day, onNewJob }) => (
  <ListRow
    title="No jobs"
    titleVariant="body"
    tone="textMuted"
    {...(onNewJob && {
      trailing: (
        <AppText variant="labelStrong" color="primary">
          Add job
        </AppText>
      ),
      label: `No jobs. Add job on ${formatDayAs(day, 'dddd')}`,
      onPress: () => onNewJob(day),
    })}
  />
);

export default FreeDayRow;
