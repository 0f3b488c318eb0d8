// The everyday words that show whether a date beside them is a deadline or part of the title.
const oneOf = (list: string) => {
  const words = new Set(list.trim().split(/\s+/));
  return (word: string) => words.has(word.toLowerCase());
};

export const isDeterminer = oneOf("the a an my your our their no last next every each any");

/** These describe the next word ("some sun") or stand alone ("do this tomorrow"). */
export const isLooseDeterminer = oneOf("this that these those some one");

/** "The email from Monday", "move it to Tuesday". */
export const pointsElsewhere = oneOf("of from since to than about re after between like called named vs with");

export const labelsNumber = oneOf(`
  part page pages chapter episode step size score scored rated rate grade level season day week lesson section verse
  version v ratio room instalment installment payment round psalm psalms
`);

export const isMeasure = oneOf("ratio scale pace odds speed inch inches lb lbs cup cups tsp tbsp price off percent");

export const changesAmount = oneOf(`
  increase decrease raise lower reduce cut multiply divide extend shorten look looking set cap price sell buy
`);

/** Verbs whose "on", "at" or "by" is their own: "work on", "look at", "drop by". */
export const takesPreposition = oneOf("work focus comment report up check decide vote look present speak");
export const takesBy = oneOf("drop stop swing come pop pass");

/** These start a new thought, so what stands before them describes nothing after. */
export const isLink = oneOf(`
  about re regarding with without to for at in on from and or but so if when because before after then via by over
  around until while please asap sharp latest i we ish near downtown online instead again too here there outside
`);

export const isVerb = oneOf(`
  add apply arrange ask attend bake book bring buy call cancel change charge check clean clear collect complete
  confirm contact cook create deliver do draft drive drop email empty feed fetch file fill find finish fix fly follow
  get give go grab hand help invite join leave look mail make meet message move mow order organise organize pack pay
  phone pick plan post practice practise prep prepare print put read register remember remind renew reply return
  review ring run schedule see sell send set ship sign sort start study submit take talk tell text tidy try update
  upload vacuum visit walk wash watch water work write
`);

const isOccasion = oneOf(`
  black_friday good_friday freaky_friday casual_friday cyber_monday easter_monday meatless_monday manic_monday
  blue_monday taco_tuesday shrove_tuesday fat_tuesday super_tuesday giving_tuesday ruby_tuesday pancake_tuesday
  ash_wednesday maundy_thursday throwback_thursday holy_saturday easter_sunday palm_sunday bowl_sunday
  mothering_sunday usa_today
`);

export const namesOccasion = (word: string, day: string) => isOccasion(`${word}_${day}`);
