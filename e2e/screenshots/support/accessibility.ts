import axe from 'axe-core';

/** The rules that also apply to a native screen. */
const RULE_IDS = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'role-img-alt',
];

/** Returns one line for each control without a label and each text with weak contrast. */
export async function listAccessibilityViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (runOnly) => window.axe.run({ runOnly, resultTypes: ['violations'] }),
    RULE_IDS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, any }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')} ${any[0]?.message}`,
    ),
  );
}
