import { OFFLINE_APP_DIRECTORY, startExpo } from '../scripts/expo';

const port = Number(process.env.APP_PORT ?? 8081);
console.log(`App, with local stand-ins and no server: http://localhost:${port}`);
startExpo(OFFLINE_APP_DIRECTORY, port);
