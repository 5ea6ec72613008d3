import { useNavigation } from '@react-navigation/native';
import { useFormContext, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';

import {
  FormCard,
  PickerField,
  SectionHeading,
  TextField,
} from '../../../Control';
import { getDefaultTitle } from '../../../Core/jobForm';
import { NAME_RULES, TEXT_RULES } from '../../../Core/limits';
import { selectOrganisation } from '../../../Redux/Records/recordSelectors';
import { ROUTES } from '../../../routeNames';

const JobWorkFields = () => {
  const navigation = useNavigation();
  const { control } = useFormContext();
  const serviceType = useWatch({ control, name: 'serviceType' });
  const { serviceTypes } = useSelector(selectOrganisation);
  // A job keeps a service type that was since removed from the list.
  const options = [...new Set([...serviceTypes, serviceType, ''])].map(
    value => ({
      value,
      label: value || 'None',
    }),
  );

  return (
    <>
      <SectionHeading
        title="Work"
        actionLabel="Edit service types"
        onAction={() => navigation.navigate(ROUTES.SERVICE_TYPES)}
      />
      <FormCard>
        <PickerField
          control={control}
          name="serviceType"
          label="Service type"
          options={options}
        />
        <TextField
          control={control}
          name="title"
          label="Title"
          placeholder={getDefaultTitle(serviceType)}
          rules={NAME_RULES}
        />
        <TextField
          control={control}
          name="accessNotes"
          label="Access notes"
          placeholder="Gate code, parking, pets"
          rules={TEXT_RULES}
        />
        <TextField
          control={control}
          name="description"
          label="Description"
          placeholder="What the technician should know"
          multiline
          rules={TEXT_RULES}
        />
      </FormCard>
    </>
  );
};

export default JobWorkFields;
