export const setOf = (words) => new Set(words.trim().split(/\s+/));

/** Lower-case words with no accents or punctuation. */
export const wordsOf = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.]/g, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g) ?? [];

export const hasWordIn = (set, text) =>
  wordsOf(text).some((word) => set.has(word));

/** A title has one of these. */
export const ROLES = setOf(`
  administrator adviser advisor ambassador analyst assistant assoc associate
  asst avp chair chancellor chaplain chief coach concierge consultant coord
  coordinator counsellor counselor dean dir director executive fellow guide head
  instructor intern lead lecturer liaison manager navigator officer president
  professor provost reader recruiter registrar rep representative specialist
  strategist supervisor vp
  consejera consejero coordinador coordinadora decana decano directora oficial
  reclutador reclutadora
`);

/** Roles that are also given names or surnames. */
export const ROLES_IN_NAMES = setOf('chancellor dean head reader');

/** Words of a title that need another after them. */
export const QUALIFIERS = setOf(`
  academic acting adult athletic campus community deputy early financial first
  freshman graduate interim international multicultural national new regional
  senior sr strategic student transfer undergraduate vice year
`);

export const CONNECTORS = setOf('and at for in of the to');

export const FIELDS_OF_WORK = setOf(`
  access admisiones admission admissions affairs aid alumni athletics communications
  diversity engagement enrollment events experience inclusion initiatives
  management marketing operations outreach partnerships programs recruiting
  recruitment region relations services success territory visits
`);

export const INSTITUTIONS = setOf(`
  academy college conservatory department dept division institute office
  oficina polytechnic school seminary universidad university
`);

export const isTitleWord = (word) =>
  ROLES.has(word) || QUALIFIERS.has(word) || FIELDS_OF_WORK.has(word);

/** Words of an address. Several are surnames too. */
export const PLACES = setOf(`
  annex ave avenue bldg blvd boulevard box building campus center centre circle
  commons court drive floor hall highway house lane library parkway place plaza
  quad rd road room square street suite tower union way
`);

/** Words of the territory that a counselor covers. */
export const REGIONS = setOf(`
  area atlantic bay california carolina central coast county eastern england
  greater jersey lakes metro midwest mountain northeast northern northwest
  pacific southeast southern southwest states texas upstate valley western
`);

/** Words of a motto or an invitation, and of nobody's name. */
export const SLOGANS = setOf(`
  a about achieve ad all always apply are arts as at be become begin begins
  believe belong better beyond big bigger bold boldly book by call card caritas
  change class come connect contact create dare dei deo deus discover dream
  dreams education email est established et ever every excellence experience
  explore facebook fax fiat fides find follow for forward founded from future
  get go greater here home ideas imagine in info innovation inspire instagram
  integrity into is it join knowledge leaders leadership learn learning lets
  liberal life linkedin live lives lumen lux make matters me meet mind minds
  mobile more my non not now of on online our passion path phone possible pro
  purpose ready rise sapientia scan schedule scholarship sciences scientia see
  serve service since soon start starts tel text than that the think this thrive
  through tiktok to today together tomorrow tour tradition transform truth
  twitter us veritas virtus visit vita we web welcome what where who why with
  without world you your yourself
`);

export const PARTICLES = setOf(`
  al bin bint da das de del della den der di do dos du el ibn la las le los ten
  ter van von y
`);

export const DEGREES = setOf(`
  ab ba bba bfa bs bsc bsn cep cfp cpa dba dma dmin dnp dphil edd edm eds esq jd
  lcsw lpc ma mat mba md mdiv med meng mfa mha mlis mm mpa mph mpp mps ms msc
  mse msed msm msn msw ncc osb pe phd pmp psyd rn sj
`);

export const GENERAL_MAILBOXES = setOf(`
  admin admiss admission admissions admit aid apply ask campus college connect
  contact enroll enrollment fa finaid financial financialaid go grad graduate
  hello help info inquiries inquiry international intl mail office questions
  recruit recruitment registrar support tour tours transfer ug ugrad undergrad
  visit visits welcome
`);
