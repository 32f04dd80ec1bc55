import JSZip from 'jszip';

/** A file to pick, from text or bytes. */
export const fileOf = (name, content) => ({ name, bytes: new Uint8Array(Buffer.from(content)) });

export async function zipOf(name, contents, compression = 'DEFLATE') {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(contents)) zip.file(path, content);
  return { name, bytes: await zip.generateAsync({ type: 'uint8array', compression }) };
}

/** A ZIP's files as text, by path. */
export async function unzipped({ bytes }) {
  const files = (await JSZip.loadAsync(bytes)).file(/./);
  return Object.fromEntries(
    await Promise.all(files.map(async (file) => [file.name, await file.async('string')])),
  );
}

const DAYLIO_HEADER = 'full_date,date,weekday,time,mood,activities,note_title,note';

export const daylioOf = (...rows) => fileOf('daylio.csv', [DAYLIO_HEADER, ...rows].join('\n'));

export const DAYLIO = daylioOf(
  '2024-05-30,30 May,Thursday,6:50 pm,rad,friends | good meal,Supper,"Long, slow<br>and <b>kind</b>"',
  '2024-05-30,30 May,Thursday,12:05 am,Sleepy,,,',
  '2024-05-02,2 May,Thursday,14:58,Restless,work,,',
  '2024-05-01,1 May,Wednesday,07:09,awful,,,',
);

export const dayOneOf = (...entries) =>
  zipOf('day-one.zip', {
    'Journal.json': JSON.stringify({ metadata: { version: '1.0' }, entries }),
    'photos/1.jpeg': new Uint8Array([0xff, 0xd8, 0xff]),
  });

export const DAY_ONE_ENTRY = {
  uuid: 'A1',
  creationDate: '2024-03-09T23:00:00Z',
  timeZone: 'Asia/Tokyo',
  tags: ['travel'],
  text: '# Kyoto\\, early\n\nRain on the roof\\.\n\n![](dayone-moment://F00D)\n\nThen tea \\(green\\)\\.',
  photos: [{ identifier: 'F00D' }],
};

export const LOOP_FILES = {
  'Habits.csv': [
    'Position,Name,Type,Question,Description,FrequencyNumerator,FrequencyDenominator,Color,Unit,Target Type,Target Value,Archived?',
    '001,Run,YES_NO,Did you run?,,3,7,#1976D2,,,,false',
    '002,Читать,NUMERICAL,,,1,1,#1976D2,pages,AT_LEAST,2.0,false',
    '003,Coffee,NUMERICAL,,,1,1,#1976D2,cups,AT_MOST,1.0,true',
  ].join('\n'),
  'Checkmarks.csv': 'Date,Run,Читать,Coffee,\n2020-01-01,YES_MANUAL,9000,0,',
  '001 Run/Checkmarks.csv':
    'Date,Value,Notes\n2025-06-14,YES_MANUAL,windy\n2025-06-13,YES_AUTO,\n2025-06-12,SKIP,\n2025-06-11,NO,\n2025-06-10,UNKNOWN,',
  '002/Checkmarks.csv': 'Date,Value,Notes\n2025-06-14,2000,\n2025-06-13,1999,',
  '003 Coffee/Checkmarks.csv': 'Date,Value,Notes\n2025-06-14,3000,\n2025-06-13,1000,',
};
