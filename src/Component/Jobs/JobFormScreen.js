import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { shallowEqual, useSelector, useStore } from 'react-redux';

import {
  Button,
  Header,
  Notice,
  RecordRemovedScreen,
  Screen,
  showToast,
  useDiscardGuard,
} from '../../Control';
import RestoredDraftNotice from '../../Control/Form/RestoredDraftNotice';
import { useFormDraft } from '../../Control/Form/useFormDraft';
import {
  buildEditedJobFields,
  buildNewJobFields,
  parseTimeValues,
} from '../../Core/jobForm';
import { validateJobTimes } from '../../Core/jobTimes';
import { useTimeZone } from '../../Hooks/useToday';
import { selectJobFormStart } from '../../Redux/Jobs/jobFormSelectors';
import { createJob, saveJobEdit } from '../../Redux/Jobs/jobThunks';
import { selectJobById } from '../../Redux/Records/recordSelectors';
import { ROUTES } from '../../routeNames';
import { useAction } from '../../Hooks/useAction';
import JobClientFields from './Form/JobClientFields';
import JobLineItemsField from './Form/JobLineItemsField';
import JobTimeFields from './Form/JobTimeFields';
import JobWorkFields from './Form/JobWorkFields';
import SeriesScopeSheet from './Page/SeriesScopeSheet';

const TEXT_FIELD_NAMES = ['title', 'description', 'address', 'accessNotes'];

// The field with the error can be scrolled out of view, so a toast repeats it.
const showError = message => showToast({ tone: 'danger', message });
const showFirstError = errors => showError(Object.values(errors)[0].message);

const JobFormScreen = ({ route }) => {
  const params = route.params ?? {};
  const navigation = useNavigation();
  const store = useStore();
  const runAction = useAction();
  const timeZone = useTimeZone();
  const [formStart] = useState(() =>
    selectJobFormStart(store.getState(), params),
  );
  const { job } = formStart;
  // Only what the form depends on, so that its own save does not render it again.
  const currentJob = useSelector(state => {
    const { status, invoiceId } = selectJobById(state, params.jobId) ?? {};
    return status && { status, invoiceId };
  }, shallowEqual);
  const form = useForm({ defaultValues: formStart.defaultValues });
  const { isDirty } = useFormState({ control: form.control });
  const draft = useFormDraft(form, {
    ...formStart,
    record: job,
    textFieldNames: TEXT_FIELD_NAMES,
  });
  const allowLeave = useDiscardGuard(isDirty, { onDiscard: draft.clearDraft });
  const [isChoosingScope, setIsChoosingScope] = useState(false);

  const leaveForm = navigate => {
    draft.clearDraft();
    allowLeave();
    navigate();
  };

  const saveNewJob = values =>
    runAction(createJob(buildNewJobFields(values, timeZone)), jobId =>
      leaveForm(() => navigation.replace(ROUTES.JOB_DETAIL, { jobId })),
    );

  const saveEdit = includesLaterJobs => {
    const fields = buildEditedJobFields(form.getValues(), job, timeZone);
    return runAction(saveJobEdit(job, fields, { includesLaterJobs }), () =>
      leaveForm(navigation.goBack),
    );
  };

  const saveValues = values => {
    // This rule spans four fields, and JobTimeFields shows it as they change.
    const timeError = validateJobTimes(parseTimeValues(values, timeZone));
    if (timeError) {
      return showError(timeError);
    }
    if (!job) {
      return saveNewJob(values);
    }
    return isDirty && job.seriesId && currentJob.status === 'scheduled'
      ? setIsChoosingScope(true)
      : saveEdit(false);
  };

  if (params.jobId && !currentJob) {
    return <RecordRemovedScreen title="Edit job" recordName="job" />;
  }
  return (
    <Screen
      header={<Header title={job ? 'Edit job' : 'New job'} />}
      footer={
        <Button
          label="Save job"
          icon="check"
          onPress={form.handleSubmit(saveValues, showFirstError)}
        />
      }
    >
      <RestoredDraftNotice draft={draft} />
      {draft.draftState === 'offered' && (
        <Notice
          icon="history"
          message="You have another job that wasn't saved."
          actionLabel="Continue that job"
          onAction={draft.restoreDraft}
        />
      )}
      <FormProvider {...form}>
        <JobClientFields job={job} />
        <JobTimeFields job={job} />
        <JobWorkFields />
      </FormProvider>
      {!currentJob?.invoiceId && <JobLineItemsField control={form.control} />}
      {isChoosingScope && (
        <SeriesScopeSheet
          title="Save changes to"
          onChoose={saveEdit}
          onClose={() => setIsChoosingScope(false)}
        />
      )}
    </Screen>
  );
};

export default JobFormScreen;
