import { addCase, logTime } from '@feenote/dev/testing/builders';
import { screen } from '@testing-library/react-native';

import { openAs } from '../support/app';
import { newFirm } from '../support/server';

test('the week’s chart tells a screen reader its hours', async () => {
  const { admin } = await newFirm();
  const { id: caseId } = await addCase(admin);
  await logTime(admin, { caseId, minutes: 90 });
  await logTime(admin, { caseId, minutes: 30, billable: false });
  await openAs(admin);

  expect(screen.getByRole('img', { name: /^This week/ })).toHaveAccessibleName(
    /: 1\.5 h billable, 0\.5 h non-billable\./,
  );
});
