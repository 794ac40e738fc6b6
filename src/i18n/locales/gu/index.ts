import about from './about.json';
import account from './account.json';
import agenda from './agenda.json';
import app from './app.json';
import calendar from './calendar.json';
import city from './city.json';
import common from './common.json';
import converter from './converter.json';
import dates from './dates.json';
import editor from './editor.json';
import events from './events.json';
import family from './family.json';
import festivals from './festivals.json';
import meanings from './meanings.json';
import more from './more.json';
import myEvents from './myEvents.json';
import naamgrahan from './naamgrahan.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import prayers from './prayers.json';
import print from './print.json';
import remembrance from './remembrance.json';
import roj from './roj.json';
import search from './search.json';
import settings from './settings.json';
import temples from './temples.json';
import times from './times.json';
import timetable from './timetable.json';
import today from './today.json';
import transfer from './transfer.json';
import validation from './validation.json';
import widgets from './widgets.json';

export const GUJARATI_CATALOG = {
  about,
  account,
  agenda,
  app,
  calendar,
  city,
  common,
  converter,
  dates,
  editor,
  events,
  family,
  festivals,
  meanings,
  more,
  myEvents,
  naamgrahan,
  notifications,
  onboarding,
  prayers,
  print,
  remembrance,
  roj,
  search,
  settings,
  temples,
  times,
  timetable,
  today,
  transfer,
  validation,
  widgets,
};
