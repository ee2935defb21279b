const { createServer } = require('node:http');
const sirv = require('sirv');

// Serves a folder on a free port of this machine.
module.exports = async function serve(folder) {
    const server = createServer(sirv(folder, { dev: true }));
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    return {
        url: `http://127.0.0.1:${server.address().port}/`,
        close: () => server.close().closeAllConnections(),
    };
};
