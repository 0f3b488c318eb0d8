import { describe, expect, it } from "vitest";

import { parseQuickAdd } from "./quickAdd";

// Each line is "typed | title | what it says". Now is Wednesday 2027-01-06 10:00.
const LINES = {
  days: `
    Buy bread today | Buy bread | 01-06
    Call Gran tonight | Call Gran | 01-06
    Call Gran TOMORROW | Call Gran | 01-07
    Call Sam Tomorrow | Call Sam | 01-07
    bins tmrw | bins | 01-07
    Today finish the essay | finish the essay | 01-06
    Tomorrow: call the vet | call the vet | 01-07
    Call the vet, tomorrow. | Call the vet | 01-07
    Call the vet - tomorrow | Call the vet | 01-07
    Pay the fine (due Friday) | Pay the fine | 01-08
    Ring Tom tomorrow about the van | Ring Tom about the van | 01-07
    Do this tomorrow | Do this | 01-07
    Collect the suit the day after tomorrow | Collect the suit | 01-08
    Yoga Wednesday | Yoga | 01-13
    Yoga this Wednesday | Yoga | 01-06
    Yoga this Friday | Yoga | 01-08
    Yoga next Monday | Yoga | 01-11
    Yoga next Friday | Yoga | 01-15
    Yoga Friday next week | Yoga | 01-15
    Report by Thursday | Report | 01-07
    Report due by thurs | Report | 01-07
    Report due on Tues. | Report | 01-12
    Brunch on sun | Brunch | 01-10
    Friday send the invoice | send the invoice | 01-08
    Call Ana Friday about the keys | Call Ana about the keys | 01-08
    Lunch on Friday with Dana | Lunch with Dana | 01-08
    Check in Friday | Check in | 01-08
    Prepare slides for Monday | Prepare slides | 01-11
    Plan the trip next week | Plan the trip | 01-11
    Review the budget next month | Review the budget | 02-06
    Clear the shed this weekend | Clear the shed | 01-09
    Clear the shed next weekend | Clear the shed | 01-16
    Expenses by end of month | Expenses | 01-31
    Expenses by the end of the week | Expenses | 01-08
    Chase the refund in a week | Chase the refund | 01-13
    Chase the refund in two days | Chase the refund | 01-08
    Chase the refund in 1 month | Chase the refund | 02-06
    Renew the visa in 2 years | Renew the visa | 2029-01-06
    Chase the refund 10 days from now | Chase the refund | 01-16
    Chase the refund a week from Friday | Chase the refund | 01-15
    In 3 days water the seedlings | water the seedlings | 01-09
    Taxes April 15 | Taxes | 04-15
    Taxes due Apr. 15th | Taxes | 04-15
    Taxes 15 apr | Taxes | 04-15
    Taxes on the 15th of April | Taxes | 04-15
    Taxes 3rd March 2028 | Taxes | 2028-03-03
    Party May 5 | Party | 05-05
    Party on Sept 4 | Party | 09-04
    Party Friday, Jan 15 | Party | 01-15
    Party Jan 6 | Party | 01-06
    Party Jan 2 | Party | 2028-01-02
    Party Feb 29 | Party | 2028-02-29
    Party 2027-03-09 | Party | 03-09
    Party 3/9 | Party | 03-09
    Party on 1/2 | Party | 2028-01-02
    Party 12/25/27 | Party | 12-25
    Party 25/12/2027 | Party | 12-25
    Rent on the 1st | Rent | 02-01
    Rent by the 6th | Rent | 01-06
    Rent on the 31st | Rent | 01-31
    Rent Friday the 15th | Rent | 01-15
    Jan 20 renew the permit | renew the permit | 01-20
    delete mails up to january 30th | delete mails | 01-30`,
  times: `
    Call at 3 PM | Call | 01-06 15:00
    Call at 3p.m. | Call | 01-06 15:00
    Call 3.30pm | Call | 01-06 15:30
    Call @5pm | Call | 01-06 17:00
    Call at 10am | Call | 01-07 10:00
    Call at 12am | Call | 01-07 00:00
    Call at 5 | Call | 01-06 17:00
    Call at 5 with Dana | Call with Dana | 01-06 17:00
    Call at 9:30 | Call | 01-07 09:30
    Call at 05:30 | Call | 01-07 05:30
    Call Sam 14:30 | Call Sam | 01-06 14:30
    Call at 7 in the evening | Call | 01-06 19:00
    Call at half past four | Call | 01-06 16:30
    Call by 4 o'clock | Call | 01-06 16:00
    Lunch at noon | Lunch | 01-06 12:00
    Lunch tomorrow noon | Lunch | 01-07 12:00
    Backup at midnight | Backup | 01-07 00:00
    Essay due Friday at midnight | Essay | 01-08 23:59
    Dinner at 8 | Dinner | 01-06 20:00
    Film tonight at 9 | Film | 01-06 21:00
    Film tonight 8:30pm | Film | 01-06 20:30
    Run tomorrow morning | Run | 01-07 09:00
    Run tomorrow morning at 6 | Run | 01-07 06:00
    Run this evening | Run | 01-06 18:00
    Run Friday evening at 7 | Run | 01-08 19:00
    Oven off in an hour | Oven off | 01-06 11:00
    Oven off in 90 mins | Oven off | 01-06 11:30
    Oven off in half an hour | Oven off | 01-06 10:30
    Oven off in 1.5 hours | Oven off | 01-06 11:30
    Check the dough in 16 hours | Check the dough | 01-07 02:00
    Dentist 9am tomorrow | Dentist | 01-07 09:00
    Dentist at 2pm on Monday | Dentist | 01-11 14:00
    Dentist today at 8am | Dentist | 01-06 08:00
    Monday 9am team meeting | team meeting | 01-11 09:00
    3pm dentist | dentist | 01-06 15:00
    Tomorrow call Dana at 4pm about rent | call Dana about rent | 01-07 16:00`,
  repeats: `
    Pay rent tomorrow 9am !high every month #Home @bills | Pay rent | 01-07 09:00 FREQ=MONTHLY !high #Home @bills
    Vitamins daily | Vitamins | 01-06 FREQ=DAILY
    Vitamins everyday at 8am | Vitamins | 01-07 08:00 FREQ=DAILY
    Vitamins every morning | Vitamins | 01-07 09:00 FREQ=DAILY
    Vitamins every night at 10 | Vitamins | 01-06 22:00 FREQ=DAILY
    Water every other day | Water | 01-06 FREQ=DAILY;INTERVAL=2
    Water every three weeks | Water | 01-06 FREQ=WEEKLY;INTERVAL=3
    Water every! 5 days | Water | 01-06 FREQ=DAILY;INTERVAL=5 completion
    Water every 5 days after completion | Water | 01-06 FREQ=DAILY;INTERVAL=5 completion
    Review every week | Review | 01-06 FREQ=WEEKLY
    Review every week at 9am | Review | 01-13 09:00 FREQ=WEEKLY
    Review every Wednesday | Review | 01-06 FREQ=WEEKLY;BYDAY=WE
    Review every Wednesday at 9am | Review | 01-13 09:00 FREQ=WEEKLY;BYDAY=WE
    Swim every Tuesday and Thursday at 6pm | Swim | 01-07 18:00 FREQ=WEEKLY;BYDAY=TU,TH
    Swim every Mon, Thu, and Sat | Swim | 01-07 FREQ=WEEKLY;BYDAY=MO,TH,SA
    Swim every mon/wed/fri | Swim | 01-06 FREQ=WEEKLY;BYDAY=MO,WE,FR
    Swim every Mon-Thu | Swim | 01-06 FREQ=WEEKLY;BYDAY=MO,TU,WE,TH
    Swim on Mondays | Swim | 01-11 FREQ=WEEKLY;BYDAY=MO
    Swim on weekdays at 7am | Swim | 01-07 07:00 FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR
    Swim every weekend | Swim | 01-09 FREQ=WEEKLY;BYDAY=SA,SU
    Swim every 2 weeks on Monday | Swim | 01-11 FREQ=WEEKLY;INTERVAL=2;BYDAY=MO
    Swim every fortnight | Swim | 01-06 FREQ=WEEKLY;INTERVAL=2
    Rent every 1st | Rent | 02-01 FREQ=MONTHLY;BYMONTHDAY=1
    Rent every month on the 1st | Rent | 02-01 FREQ=MONTHLY;BYMONTHDAY=1
    Rent monthly on the 28th | Rent | 01-28 FREQ=MONTHLY;BYMONTHDAY=28
    Rent on the 1st of every month | Rent | 02-01 FREQ=MONTHLY;BYMONTHDAY=1
    Rent every 1st of the month | Rent | 02-01 FREQ=MONTHLY;BYMONTHDAY=1
    Rent every 1st and 15th | Rent | 01-15 FREQ=MONTHLY;BYMONTHDAY=1,15
    Club every first Monday | Club | 02-01 FREQ=MONTHLY;BYDAY=1MO
    Club every last Friday of the month | Club | 01-29 FREQ=MONTHLY;BYDAY=-1FR
    Club on the third Thursday of each month | Club | 01-21 FREQ=MONTHLY;BYDAY=3TH
    Payroll every last working day | Payroll | 01-29 FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1
    VAT every quarter | VAT | 01-06 FREQ=MONTHLY;INTERVAL=3
    Service every year | Service | 01-06 FREQ=YEARLY
    Birthday every 3 March | Birthday | 03-03 FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=3
    Birthday every year on Mar 3rd | Birthday | 03-03 FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=3
    Feast every 4th Thursday of November | Feast | 11-25 FREQ=YEARLY;BYMONTH=11;BYDAY=4TH
    Class every week starting Jan 18 | Class | 01-18 FREQ=WEEKLY
    Class every Monday from Feb 1 until March 1 | Class | 02-01 FREQ=WEEKLY;BYDAY=MO;UNTIL=20270301
    Drops every day at 8pm until Friday | Drops | 01-06 20:00 FREQ=DAILY;UNTIL=20270108
    Drops every day for 10 days | Drops | 01-06 FREQ=DAILY;COUNT=10
    Drops every day for 2 weeks | Drops | 01-06 FREQ=DAILY;UNTIL=20270119
    Physio every Friday 6 times | Physio | 01-08 FREQ=WEEKLY;BYDAY=FR;COUNT=6
    Physio every Friday until tomorrow | Physio until tomorrow | 01-08 FREQ=WEEKLY;BYDAY=FR`,
  marks: `
    Fix the roof P1 | Fix the roof | !high
    Fix !LOW the roof | Fix the roof | !low
    Fix the roof !medium | Fix the roof | !med
    #Work send the deck | send the deck | #Work
    Soup #Einkäufe @café @买菜 | Soup | #Einkäufe @café @买菜
    Soup @shop @Shop | Soup | @shop
    Soup #side-project. | Soup | #side-project
    Soup #Home #Work | Soup #Home | #Work
    Learn C# tomorrow @study | Learn C# | 01-07 @study
    Get the flu jab sat p2 | Get the flu jab | 01-09 !med`,
  "a date beside words that look like one": `
    Read USA Today tomorrow | Read USA Today | 01-07
    Plan Black Friday deals on Monday | Plan Black Friday deals | 01-11
    Prepare Monday's agenda Friday | Prepare Monday's agenda | 01-08
    Call April in 2 days | Call April | 01-08
    Buy sun cream sat | Buy sun cream | 01-09
    Book a table for 4 at 7pm | Book a table for 4 | 01-06 19:00
    Book a table for Friday tomorrow | Book a table for Friday | 01-07
    Cancel the 3pm meeting today | Cancel the 3pm meeting | 01-06
    Write the weekly report every Friday | Write the weekly report | 01-08 FREQ=WEEKLY;BYDAY=FR
    Meet on the 3rd floor at 2pm | Meet on the 3rd floor | 01-06 14:00
    Turn the heating on tomorrow | Turn the heating on | 01-07
    Take vitamin A daily | Take vitamin A | 01-06 FREQ=DAILY
    Study psychology Monday | Study psychology | 01-11
    Read chapter 3 Jan 20 | Read chapter 3 | 01-20
    Read chapter one Sunday | Read chapter one | 01-10
    Meet April 3 pm | Meet April | 01-06 15:00
    Meet Jo on Friday uptown | Meet Jo uptown | 01-08
    Send it by 5 | Send it | 01-06 17:00
    Drop by tomorrow | Drop by | 01-07
    Watch 60 Minutes on Sunday | Watch 60 Minutes | 01-10`
};

const ORDINARY = `
  Renovation - 2nd Floor Bath
  paprika
  The 5th Wave
  Exercise 1D
  example task #2254
  Call May
  Buy 1/2 lb of butter
  Cut the recipe by 1/2
  Tomorrow
  Ask June about August
  Ask if we may march in the parade
  Order 2 may be enough
  Study for the SAT
  Sit in the sun
  Get some sun
  Find out where we sat
  Watch Saturday Night Live
  Watch Friday the 13th
  Watch Tomorrow Never Dies
  Watch High Noon
  Read Around the World in 80 Days
  Cancel Entertainment Weekly
  Sunday roast recipe
  Monday Night Football tickets
  Plan Taco Tuesday
  Weekly review
  Buy everyday shoes
  Reply to the email from Monday
  Move the review from Monday to Tuesday
  Type up last Friday's notes
  Work on Monday meeting notes
  Return what I bought yesterday
  Buy July 4th fireworks
  Put in 2 weeks notice
  Check every 2nd row
  Proofread every page
  Enjoy every second
  Set up 24/7 monitoring
  Support is 24/7
  Read part 2/6
  Crop the photo to 16:10
  Read Romans 8:28
  Read Matthew 5:10
  Schedule a 1:1
  Bake at 350
  Buy 10 5/8 screws
  Buy 2 Sunday papers
  Move the review to Friday at 3pm
  Cancel the 3pm Friday meeting
  Fix the every day carry bag
  Finish p1 tasks
  Watch The Day After Tomorrow
  Write end of year review
  Cancel 3pm call
  Take the drops at 8am and 8pm
  Mix the bleach at 1:10 ratio
  Meet at 5th and Main
  Workshop 3pm to 4pm
  Stay at 12 Elm Street
  Increase the dose by 2
  Buy 2 AM radios
  Run 5k in 25 minutes or less
  Upgrade to 3.10
  Install version 1.2.2027
  Party Feb 30
  Call at 25:00
  Read p1 of the report
  Triage the P1 incident
  Park at P2
  Use colour #ff0000
  Meet @ the cafe
  Wow!high five
  Rename today.txt
  Watch "Next Friday at noon"
  Stretch every 0 days`;

const now = new Date("2027-01-06T10:00");
const rowsOf = (block) => block.trim().split(/\n\s*/);

function summary(typed) {
  const { title, date, time, repeat, repeatFrom, priority, list, tags } = parseQuickAdd(typed, {
    now,
    dayFirst: false
  });
  const marks = [priority && `!${priority}`, list && `#${list}`, ...tags.map((tag) => `@${tag}`)];
  const said = [date?.replace("2027-", ""), time, repeat, repeatFrom === "completion" && repeatFrom, ...marks];
  return [typed, title, said.filter(Boolean).join(" ")].join(" | ");
}

describe("typed lines", () => {
  it.each(Object.entries(LINES))("understands %s", (_, block) => {
    expect(rowsOf(block).map((row) => summary(row.split(" | ")[0]))).toEqual(rowsOf(block));
  });

  it("leaves ordinary words alone", () => {
    expect(rowsOf(ORDINARY).map(summary)).toEqual(rowsOf(ORDINARY).map((line) => `${line} | ${line} | `));
  });
});
