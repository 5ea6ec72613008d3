import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  AppText,
  Button,
  EmptyState,
  Header,
  ListCard,
  ListRow,
  MenuSheet,
  Screen,
  showErrorToast,
} from '../../Control';
import { updateOrganisation } from '../../Redux/Organisation/organisationThunks';
import { selectOrganisation } from '../../Redux/Records/recordSelectors';
import { SPACING } from '../../Themes';
import ServiceTypeSheet from './Page/ServiceTypeSheet';

const MAX_SERVICE_TYPE_COUNT = 100;

const ServiceTypesScreen = () => {
  const dispatch = useDispatch();
  const { serviceTypes } = useSelector(selectOrganisation);
  const [menuType, setMenuType] = useState(null);
  // '' stands for a new type.
  const [editedType, setEditedType] = useState(null);
  const isFull = serviceTypes.length >= MAX_SERVICE_TYPE_COUNT;

  const listOtherTypes = excludedType =>
    serviceTypes.filter(type => type !== excludedType);
  const saveTypes = types =>
    dispatch(updateOrganisation({ serviceTypes: types }));
  const saveName = name =>
    saveTypes(
      editedType
        ? serviceTypes.map(type => (type === editedType ? name : type))
        : [...serviceTypes, name],
    );

  const buildMenuItems = type => [
    {
      icon: 'pencil-outline',
      label: 'Rename',
      onPress: () => setEditedType(type),
    },
    type !== serviceTypes[0] && {
      icon: 'arrow-collapse-up',
      label: 'Move to top',
      onPress: () =>
        saveTypes([type, ...listOtherTypes(type)]).catch(showErrorToast),
    },
    {
      icon: 'trash-can-outline',
      label: 'Remove',
      description: 'Jobs that have this type keep it.',
      destructive: true,
      onPress: () => saveTypes(listOtherTypes(type)).catch(showErrorToast),
    },
  ];

  return (
    <Screen
      header={<Header title="Service types" />}
      footer={
        <Button
          icon="plus"
          label="Add service type"
          disabled={isFull}
          onPress={() => setEditedType('')}
        />
      }
    >
      {serviceTypes.length === 0 ? (
        <EmptyState
          icon="wrench-outline"
          title="No service types yet."
          message="Add the kinds of work you do, such as Repair or Installation."
        />
      ) : (
        <>
          <ListCard>
            {serviceTypes.map(type => (
              <ListRow
                key={type}
                title={type}
                titleVariant="body"
                hasChevron
                onPress={() => setMenuType(type)}
              />
            ))}
          </ListCard>
          <AppText variant="caption" color="textMuted" style={styles.note}>
            {isFull
              ? `You've reached the limit of ${MAX_SERVICE_TYPE_COUNT} service types.`
              : 'A new job offers these types, in this order.'}
          </AppText>
        </>
      )}
      {menuType !== null && (
        <MenuSheet
          title={menuType}
          items={buildMenuItems(menuType)}
          onClose={() => setMenuType(null)}
        />
      )}
      {editedType !== null && (
        <ServiceTypeSheet
          name={editedType}
          otherNames={listOtherTypes(editedType)}
          onSave={saveName}
          onClose={() => setEditedType(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.xs },
});

export default ServiceTypesScreen;
