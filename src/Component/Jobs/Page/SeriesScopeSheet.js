import { MenuSheet } from '../../../Control';

/** Asks whether a change to a repeat job also applies to later visits, and calls onChoose(includesLaterJobs). */
const SeriesScopeSheet = ({ title, destructive, onChoose, onClose }) => (
  <MenuSheet
    title={title}
    subtitle="This job repeats."
    items={[
      {
        icon: 'calendar-outline',
        label: 'This job',
        description: 'Other visits stay as they are',
        destructive,
        onPress: () => onChoose(false),
      },
      {
        icon: 'calendar-multiple',
        label: 'This and later jobs',
        description: 'Except started and completed visits',
        destructive,
        onPress: () => onChoose(true),
      },
    ]}
    onClose={onClose}
  />
);

export default SeriesScopeSheet;
