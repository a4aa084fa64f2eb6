/** Invented names. Each list runs from the most prominent feature to the least. */

export const PEAK_NAMES = [
  'Mount Larkin',
  'Bugle Peak',
  'Sawbuck Mountain',
  'Tamarack Peak',
  'Old Baldface',
  'Pannier Peak',
  'Mount Orrin',
  'Ramshorn Point',
  'Latigo Mountain',
  'Whetstone Peak',
  'Sentry Butte',
  'Ptarmigan Knob',
  'Cinch Mountain',
  'Kettle Dome',
  'Marten Point',
  'Lantern Hill',
];

export const STREAM_NAMES = [
  'Little Antler River',
  'Bugle Creek',
  'Sawbuck Creek',
  'Wallow Creek',
  'Tin Cup Creek',
  'Latigo Creek',
  'Deadfall Creek',
  'Marten Creek',
  'Cold Camp Creek',
  'Picket Creek',
  'Grouse Creek',
  'Whetstone Creek',
  'Hobble Creek',
  'Lost Mule Creek',
  'Alder Creek',
  'Kettle Creek',
  'Sourdough Creek',
  'Flint Creek',
  'Chokecherry Creek',
  'Lantern Creek',
];

export const LAKE_NAMES = [
  'Mirror Lake',
  'Pannier Lake',
  'Lake Adeline',
  'Cutthroat Lake',
  'Dipper Lake',
];

export const SPRING_NAMES = [
  'Wallow Spring',
  'Peña Spring',
  'Sweetwater Spring',
  'Packer Spring',
  'Tin Cup Spring',
  'Aspen Spring',
  'Mule Spring',
];

export const MEADOW_NAMES = [
  'Calving Park',
  'Long Meadow',
  'Picket Park',
  'Lupine Flat',
  'Herder Park',
  'Bull Park',
];

export const RIDGE_NAMES = [
  'Razorback Ridge',
  'Burnt Ridge',
  'Windy Ridge',
  'Bachelor Ridge',
  'Shed Horn Ridge',
  'Timber Ridge',
];

export const TOWN_NAME = 'Antler Forks';

export const RANCH_NAMES = [
  'Lazy K Ranch',
  'Orrin Land & Cattle',
  'Two Forks Ranch',
  'Larkin Family Trust',
];
