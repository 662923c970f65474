// The guest export is served under /guest. Its own base address also keeps Metro's cache apart.
module.exports = ({ config }) =>
  process.env.TILLHOUSE_APP === "guest"
    ? { ...config, experiments: { ...config.experiments, baseUrl: "/guest" } }
    : config;
