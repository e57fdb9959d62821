/** Delivers the queued mail, and returns this address's set-password links, oldest first. */
export async function linksMailedTo(server, address) {
  await server.runJobs();
  return server.mailbox.received
    .filter((mail) => mail.to === address)
    .flatMap((mail) => mail.text.match(/\S+\/set-password\/\S+/g) ?? []);
}
