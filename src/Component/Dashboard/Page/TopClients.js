import { useNavigation } from '@react-navigation/native';

import { ListCard, SectionHeading } from '../../../Control';
import { ROUTES } from '../../../routeNames';
import BarRow from '../Items/BarRow';

const TopClients = ({ clients }) => {
  const navigation = useNavigation();

  return (
    clients.length > 0 && (
      <>
        <SectionHeading title="Top clients" />
        <ListCard>
          {clients.map(({ id, name, revenueCents }) => (
            <BarRow
              key={id}
              title={name}
              cents={revenueCents}
              maxCents={clients[0].revenueCents}
              onPress={() =>
                navigation.navigate(ROUTES.CLIENT_DETAIL, { clientId: id })
              }
            />
          ))}
        </ListCard>
      </>
    )
  );
};

export default TopClients;
