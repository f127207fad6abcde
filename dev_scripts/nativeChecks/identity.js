/** What both native projects have to agree on. */
module.exports = {
  APP_ID: 'app.todoamano',
  APP_NAME: 'Todo a Mano',
  TEXT_FONTS: ['RobotoSlab-Regular.ttf', 'RobotoSlab-Bold.ttf'],
};
