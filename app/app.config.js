const { withGradleProperties } = require("expo/config-plugins");

// Android's AsyncStorage stops at 6 MB, which a queue and a week of history can pass.
const withRoomyStorage = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = "AsyncStorage_db_size_in_MB";
    const others = gradle.modResults.filter((property) => property.key !== key);
    return { ...gradle, modResults: [...others, { type: "property", key, value: "200" }] };
  });

// The guest export is served under /guest. Its own base address also keeps Metro's cache apart.
const baseUrl = process.env.TILLHOUSE_APP === "guest" ? "/guest" : undefined;

module.exports = ({ config }) =>
  withRoomyStorage({ ...config, experiments: { ...config.experiments, baseUrl } });
