const HOME_ZONE = 'Europe/Madrid';

setTimeZone(HOME_ZONE);
afterEach(() => setTimeZone(HOME_ZONE));
