// One file, so that the journeys share a server.
describe.each(['signingIn', 'crew', 'office', 'background'])('%s', name => {
  require(`./journeys/${name}.ts`);
});
