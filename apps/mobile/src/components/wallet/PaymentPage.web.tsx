/** The sandbox keeps the gateway's page from opening windows or navigating the app away. */
export function PaymentPage({ url, label }: { url: string; label: string }) {
  // It means nothing for the stand-in page, which shares our origin, and browsers warn of that.
  const isOurs = new URL(url).origin === window.location.origin;
  return (
    <iframe
      src={url}
      title={label}
      sandbox={
        isOurs ? undefined : 'allow-forms allow-scripts allow-same-origin'
      }
      style={{ flex: 1, border: 0 }}
    />
  );
}
