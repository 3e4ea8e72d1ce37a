/** What a person does on the stand-in customer's page. */
export function customerPage(page, server) {
  const button = (name, within = page) =>
    within.getByRole('button', { name, exact: true });
  const field = (name, within = page) =>
    within.getByLabel(name, { exact: true });
  const quote = name => page.getByRole('article', { name, exact: true });
  const dialog = page.getByRole('dialog');

  return {
    page,
    button,
    field,
    quote,
    dialog,
    quotes: page.getByRole('article'),
    requests: page
      .getByRole('navigation')
      .getByRole('link', { name: /cotizaci/ }),
    summary: page.getByRole('region', { name: 'Tu solicitud' }),
    total: within => within.getByRole('group', { name: 'Total', exact: true }),
    extra: title => page.getByRole('group', { name: `Adicional: ${title}` }),

    open: request =>
      page.goto(
        `${server.url}/demo/customer${request ? `?request=${request.id}` : ''}`,
      ),

    async fill(values, within = page) {
      for (const [name, value] of Object.entries(values))
        await field(name, within).fill(value);
    },

    /** `choices` name the fulfilment and the visit's window, where the first offered will not do. */
    async accept(businessName, ...choices) {
      await button('Aceptar', quote(businessName)).click();
      for (const name of choices)
        await dialog.getByRole('radio', { name }).check();
      await button('Confirmar', dialog).click();
      await dialog.waitFor({ state: 'detached' });
    },
  };
}
