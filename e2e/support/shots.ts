/** With `SHOTS=<folder>`, keeps a picture of the screen to look at. */
export async function keepShot(page, name) {
  if (process.env.SHOTS) await page.screenshot({ path: `${process.env.SHOTS}/${name}.png` });
}
