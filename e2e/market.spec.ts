import { salesFile } from '../server/src/features/market/testing';
import { importRegister } from '../server/src/features/valuation/testing';
import { expect, expectAccessible, GRBAVICA, signInOnPage, test } from './support/fixtures';

// The figures cover the whole register, so these tests need a server to themselves.
test.use({ demoFlags: [['--empty'], { scope: 'worker' }] });

const TUZLA = { lat: 44.538, lng: 18.676 };
const press = (page, name) => page.getByRole('button', { name }).last().click();

test('a guest reads prices and compares cities', async ({ page, server }) => {
  await importRegister(
    await server.operator(),
    salesFile(
      [GRBAVICA, 1, 20, 4200],
      [GRBAVICA, 2, 20, 4000],
      [GRBAVICA, 13, 20, 3500],
      [TUZLA, 1, 6, 3000],
    ),
  );
  await page.goto('/market');
  await expect(page.getByText('+5.0% on the month', { exact: true })).toBeVisible();
  await expect(page.getByText('Price index: 120.0')).toBeVisible();
  await expect(page.getByText('Grbavica, Sarajevo')).toBeVisible();

  await press(page, 'Compare cities');
  await page.getByRole('checkbox', { name: 'Tuzla' }).click();
  await press(page, 'Done');
  await expect(
    page.getByRole('img', { name: /Sarajevo: .*4,000.*4,200.*Tuzla: .*3,000/ }),
  ).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Land' }).click();
  await expect(page.getByText('Too few sales for an average')).toBeVisible();
});

test("an operator's rates give the monthly payment", async ({ page, server }) => {
  await signInOnPage(page, await server.operator());
  await page.goto('/back-office/rates');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Import a file');
  await (
    await chooser
  ).setFiles({
    name: 'rates.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Banka;NKS;EKS;Rok\nBanka Bor;0;0,5;20'),
  });
  await expect(page.getByText('Banka Bor')).toBeVisible();

  await press(page, 'Add a bank');
  await page.getByLabel('Bank', { exact: true }).fill('Banka Jela');
  await page.getByLabel('Nominal rate').fill('4,90');
  await page.getByLabel('Effective rate').fill('5,2');
  await page.getByLabel('Longest term').fill('30');
  await press(page, 'Save');
  await expect(page.getByText('4.90% / 5.20%')).toBeVisible();

  await page.goto('/loans?amount=120000');
  const bank = (name) => page.getByRole('group', { name });
  await expect(bank('Banka Bor')).toContainText('500.00 KM');
  await page.getByLabel('Loan amount').fill('100.000');
  await page.getByLabel('Term in years').fill('25');
  await expect(bank('Banka Jela')).toContainText('578.78 KM');
  await expect(bank('Banka Jela')).not.toContainText('Longer than');
  await expect(bank('Banka Bor')).toContainText('Longer than this bank lends for');
  await expectAccessible(page);
});
