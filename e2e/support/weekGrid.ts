/** How many tiles the week grid draws as "lived" or as "practised". */
export const tileCount = async (page, kind) =>
  (await page.getByTestId(`weeks-${kind}`).getAttribute('d'))?.match(/M/g)?.length ?? 0;
