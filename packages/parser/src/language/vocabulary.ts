function matchAnyWord(words: string): RegExp {
  return new RegExp(
    String.raw`(?<!\p{L})(?:${words.trim().split(/\s+/).join('|')})(?!\p{L})`,
    'iu',
  );
}

/** A line about the document or a message, whose date or time is not the event's. */
export const METADATA =
  /^(?:from|to|cc|sent|subject):|^on .{6,80} wrote:|^(?:today|yesterday),? (?:at )?[\d:]+(?: [ap]m)?$|\b(?:updated|revised|printed|generated|issued|exported|created|edited|modified|posted|reviewed|last (?:saved|reply)|signed electronically|as of|version \d|rev\.? ?\d|page \d+ of \d|rsvp|(?:office|opening|business) hours|due(?=:? (?:by |on )?(?:\d\d?(?:[./]\d\d?[./]|\w* [a-z]{3})|[a-z]{3,9} \d)))\b/i;

export const CONTACT_DETAILS =
  /\S@\S+\.\w|https?:|www\.|\(?\b\d{3,5}\)?[ .-]\d{3,4}[ .-]\d{3,4}\b|\+\d[\d ]{8}/;

/** Facts that a sheet's header gives with a time but that nobody attends. */
export const ALMANAC = /^(?:sun ?rise|sun ?set|dawn|dusk|weather|forecast|(?:high|low) tide)\W*$/i;

/** The label of the hours for which a supplier is booked. */
export const BOOKED_HOURS = /^(?:\p{L}+ )?(?:hours|coverage)\W*$/iu;

/** An instruction or a condition, whose time is not the start of an item. */
export const REMARK =
  /^\W*(?:\((?!\d+\))|please\b|note\b|nb\b|ps\b|remember\b|if\b)|\b(?:must|should|no later than|by \d)/i;

export const SUPPLIER = matchAnyWord(`
  florists? caterers? catering dj band photographers? videographers? planner coordinator rentals
  baker officiant celebrant mc hmua? av security driver crew staff all everyone
`);

export const PLACE = matchAnyWord(`
  rooms? rm hall ballroom suite lobby foyer lounge terrace patio deck courtyard gardens? lawn barn
  marquee tent pavilion chapel church cathedral temple mosque synagogue mandap hotel house cottage
  manor estate villa inn studio stage theatre theater auditorium arena gallery library kitchen bar
  restaurant café cafe club dock bay gate entrance park beach lake pier rooftop meadow orchard
  vineyard grove yard field level floor cent(?:re|er) atrium conservatory orangery gazebo porch
  verandah? drive driveway steps backstage office base home venue boardroom plaza square salon
  court castle farm lodge resort winery ranch cellar pool loft street road avenue lane track pitch lab classroom
  cafeteria gym hallway garage lot saal raum salle sala
`);

export const STREET_ADDRESS =
  /\b\d{1,5}[a-z]? (?:(?!(?:to|for|at|in|on|from) )[\p{L}'’.]+ |\d+(?:st|nd|rd|th) ){1,3}(?:street|st|road|rd|avenue|ave|lane|ln|drive|dr|way|boulevard|blvd|highway|hwy|court|ct|place|pl|parade|crescent)\b|\b\d{1,4},? (?:rue|route|chemin|esplanade)\b/iu;

export const WEDDING = matchAnyWord(`
  wedding weds bride bridal bridesmaids? groom groomsmen elopement nuptials? baraat mehndi nikah
  ketubah mariage mariés hochzeit boda first\\sdance
`);

/** Words of invoices and contracts, whose prices and clause numbers resemble dotted times. */
export const COMMERCIAL = matchAnyWord(`
  invoice receipt subtotal gst vat qty agreement liable liability hereby clause prices? menu
`);

export const MORNING_AFTER = matchAnyWord('brunch breakfast check[\\s-]?out recovery');
export const MORNING = matchAnyWord('(?<!wedding\\s)breakfast brunch sunrise morning');
export const EVENING = matchAnyWord(`
  dinner supper sunset evening cocktails? dance dancing fireworks curfew carriages afternoon
`);

export const TEAM = matchAnyWord(
  'bride groom partner photographer shooter camera team group unit stream',
);

/** A row that is struck out, called off or given a second time, so that its first may be stale. */
export const REVISION =
  /~~|\b(?:cancell?ed|postponed|rescheduled)\b|\b(?:now|(?:moved|changed|pushed(?: back)?|brought forward|delayed) (?:to|until)) (?:at )?\d/i;
