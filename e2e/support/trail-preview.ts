function getScrubBar({ page, t }) {
  return page.getByRole('slider', { name: t('preview3d:controls.position') });
}

/** Opens the 3D preview from Trail detail. It starts paused, because the tests reduce motion. */
export async function openPreview(phone) {
  await phone.tapButton(phone.t('preview3d:open'));
  await getScrubBar(phone).waitFor({ timeout: 60_000 });
}

export async function scrubToFraction(phone, routeFraction) {
  const { x, y, width, height } = await getScrubBar(phone).boundingBox();
  const { mouse } = phone.page;
  await mouse.move(x + Math.min(routeFraction, 0.9) * width, y + height / 2);
  await mouse.down();
  await mouse.move(x + routeFraction * width + 1, y + height / 2, { steps: 2 });
  await mouse.up();
}
