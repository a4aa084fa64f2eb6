/** Makes an imported image an image source whose `uri` is the file's path. */
module.exports = {
  process: (_contents, filePath) => ({
    code: `module.exports = ${JSON.stringify({ uri: filePath })};`,
  }),
};
