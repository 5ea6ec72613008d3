import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { confirmAction, showErrorToast, showToast } from '../../Control';
import { deleteClient, updateClient } from '../../Redux/Clients/clientThunks';
import { selectIsManager } from '../../Redux/Records/recordSelectors';
import { ROUTES } from '../../routeNames';

/** Returns the header menu of Client Detail, and the restore action for its footer. */
export const useClientMenu = (client, { canDelete }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isManager = useSelector(selectIsManager);
  const params = { clientId: client.id };

  const setArchived = archived =>
    dispatch(updateClient(client, { archived })).then(
      () =>
        showToast({
          message: archived ? 'Client archived.' : 'Client restored.',
        }),
      showErrorToast,
    );

  const archive = async () => {
    const isConfirmed = await confirmAction({
      title: `Archive ${client.name}?`,
      message:
        "They won't be offered for new jobs. Their history and anything they owe stay, and you can restore them any time.",
      confirmLabel: 'Archive',
    });
    if (isConfirmed) {
      await setArchived(true);
    }
  };

  const remove = async () => {
    const isConfirmed = await confirmAction({
      title: `Delete ${client.name}?`,
      message:
        "Their contact details and notes are removed for everyone. This can't be undone.",
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteClient(client)).then(() => {
        navigation.goBack();
        showToast({ message: 'Client deleted.' });
      }, showErrorToast);
    }
  };

  const activeItems = [
    {
      icon: 'file-sign',
      label: 'New estimate',
      onPress: () => navigation.navigate(ROUTES.ESTIMATE_FORM, params),
    },
    {
      icon: 'receipt-text-plus-outline',
      label: 'New invoice',
      onPress: () => navigation.navigate(ROUTES.INVOICE_FORM, params),
    },
    { icon: 'archive-outline', label: 'Archive client', onPress: archive },
  ];
  const managerItems = [
    ...(client.archived ? [] : activeItems),
    canDelete && {
      icon: 'trash-can-outline',
      label: 'Delete client',
      destructive: true,
      onPress: remove,
    },
  ];

  return {
    menuItems: isManager ? managerItems : [],
    restore: () => setArchived(false),
  };
};
