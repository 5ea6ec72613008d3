import { findAccessibilityViolations } from '../../dev/browser/accessibility';
import { openDevice } from './support';

/** Audits a row whose second line is below its list's edge. Returns the ids of the violated rules. */
const auditClippedRow = async label => {
  const { page } = await openDevice({ url: 'about:blank' });
  await page.setContent(`<html lang="en"><title>Jobs</title>
    <div style="height: 30px; overflow: hidden">
      <div role="button" tabindex="0" aria-label="${label}" style="display: flex; gap: 8px">
        <div><div style="height: 40px">Repair</div><div>Dana Reyes</div></div>
        <div>Scheduled</div>
      </div>
    </div>`);
  const violations = await findAccessibilityViolations(page);
  return violations.map(violation => violation.split(':')[0]);
};

test('the audit accepts a clipped row whose label has all its text', async () => {
  expect(await auditClippedRow('Repair, Dana Reyes, Scheduled')).toEqual([]);
});

test('the audit reports a clipped row whose label omits its text', async () => {
  expect(await auditClippedRow('Open job')).toEqual([
    'label-content-name-mismatch',
  ]);
});
