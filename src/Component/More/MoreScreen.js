import { useSelector } from 'react-redux';
import { Avatar, ListCard, ListRow, Screen, TabHeader } from '../../Control';
import {
  selectCurrentMember,
  selectIsManager,
  selectOrganisation,
} from '../../Redux/Records/recordSelectors';
import { ROUTES } from '../../routeNames';

const WORK_LINKS = [
  {
    route: ROUTES.DASHBOARD,
    isManagerOnly: true,
    icon: 'chart-line',
    title: 'Dashboard',
    subtitle: 'Revenue, unpaid invoices, top clients',
  },
  {
    route: ROUTES.JOBS,
    isManagerOnly: true,
    icon: 'briefcase-outline',
    title: 'Jobs',
    subtitle: 'Search and filter every job',
  },
  {
    route: ROUTES.ESTIMATES,
    icon: 'file-sign',
    title: 'Estimates',
    subtitle: 'Quotes for clients to approve',
  },
  {
    route: ROUTES.PRICE_BOOK,
    isManagerOnly: true,
    icon: 'tag-multiple-outline',
    title: 'Price book',
    subtitle: 'Your usual parts and rates',
  },
];

const ASSISTANT_LINK = {
  route: ROUTES.ASSISTANT,
  icon: 'creation-outline',
  title: 'Assistant',
  subtitle: 'Draft messages, summarise notes',
};

const MoreScreen = ({ navigation }) => {
  const member = useSelector(selectCurrentMember);
  const organisation = useSelector(selectOrganisation);
  const isManager = useSelector(selectIsManager);
  const settingsLink = {
    route: ROUTES.SETTINGS,
    icon: 'cog-outline',
    tone: 'neutral',
    title: 'Settings',
    subtitle: `Signed in as ${member.name}`,
  };

  const renderLink = ({ route, icon, tone = 'info', title, subtitle }) => (
    <ListRow
      key={route}
      leading={<Avatar icon={icon} tone={tone} />}
      title={title}
      subtitle={subtitle}
      hasChevron
      onPress={() => navigation.navigate(route)}
    />
  );

  return (
    <Screen header={<TabHeader eyebrow={organisation.name} title="More" />}>
      <ListCard>
        {WORK_LINKS.filter(link => isManager || !link.isManagerOnly).map(
          renderLink,
        )}
      </ListCard>
      <ListCard>{[ASSISTANT_LINK, settingsLink].map(renderLink)}</ListCard>
    </Screen>
  );
};

export default MoreScreen;
