/** The phone of a loaded shop's owner, open at its Products tab. */
export async function ownerOf(person, shop, options) {
  const owner = await person({ email: shop.ownerEmail, businessId: shop.id, ...options });
  await owner.page.goto('/selling');
  return owner;
}

/** Presses a control that opens the file picker, and chooses a JPEG or a PDF. */
export async function attach(page, control, name, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
  const mimeType = name.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg';
  await chooser.setFiles({ name, mimeType, buffer });
}
