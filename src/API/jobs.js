/** A null recurrence makes the job the last visit of its series. */
export const postJobRecurrence = (api, id, recurrence) =>
  api.POST('/jobs/{id}/recurrence', {
    params: { path: { id } },
    body: { recurrence },
  });
