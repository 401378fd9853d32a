- id: another
  role: common
  synonyms: [second, 2 nd, 3 rd, third, next]
- id: condition
  role: common
  synonyms: [disease, disorder, health problem, health condition, ailment]
- id: explain
  role: common
- id: other
  role: common
- id: ok
  role: common
  synonyms:
    [okay, safe, alright, fine, allowed, all right, acceptable, safer, safest, safety, permitted,
    suitable, permissible, advisable]
- id: good
  role: common
  synonyms: [best, better, great, beneficial, benefit, recommend, friendly, useful]
- id: bad
  role: common
  synonyms: [worst, problem, issue, trouble, wrong]
- id: help
  role: common
- id: affect
  role: common
  synonyms: [effect, impact, influence, matter]
- id: take
  role: common
  synonyms: [took, taken, use, using]
- id: need
  role: common
  synonyms:
    [necessary, have to, must, require, supposed to, compulsory, mandatory, essential, obligatory]
- id: not
  role: common
  synonyms:
    ["no", dont, doesnt, didnt, isnt, arent, wont, cant, cannot, never, havent, hasnt, wasnt,
    nothing]
- id: mg
  role: common
  broaderTerms: [dose]
  synonyms:
    [milligram, mcg, "100", "200", "300", "150", "800", 100 mg, 200 mg, 300 mg, 400 mg, 40 mg,
    80 mg, 0 mg, 500 mg, 500 mcg, 50 mg, mgs, micrograms]
- id: "0"
  role: common
  synonyms: [two, three, four, five, six, seven, eight, nine, ten, twelve, twenty]
- id: day
  role: common
  synonyms: [hour, hrs]
- id: month
  role: common
  broaderTerms: [year]
  synonyms: [mths, mos]
- id: year
  role: common
  synonyms: [yr, yrs]
- id: how
  role: common
- id: what
  role: common
  synonyms:
    [wat, wht, which, what is the, whats the, what are the, what is my, what are my, whats a good,
    what is a good]
- id: or
  role: common
  broaderTerms: [versus]
- id: with
  role: common
  synonyms: [w]
- id: enough
  role: common
- id: see
  role: common
- id: ask
  role: common
- id: long
  role: common
- id: plan
  role: common
- id: who
  role: common
- id: list
  role: common
- id: should
  role: common
- id: get
  role: common
  synonyms: [got, gotten]
- id: is
  role: common
  synonyms: [are]
- id: "on"
  role: common
- id: and
  role: common
- id: for
  role: common
- id: but
  role: common
- id: my
  role: common
- id: prescribe
  role: common
  synonyms: [gave, given, give, been handed]
- id: make
  role: common
  synonyms: [made]
- id: feel
  role: common
  synonyms: [felt]
- id: happen
  role: common
- id: mean
  role: common
- id: keep
  role: common
- id: more
  role: common
- id: new
  role: common
- id: time
  role: common
- id: body
  role: common
- id: side
  role: common
- id: green
  role: common
- id: blood
  role: common
- id: now
  role: common
  synonyms: [right now]
- id: know
  role: common
- id: the
  role: ignored
  synonyms:
    [a, an, i, im, ive, id, ill, me, mine, myself, we, our, us, you, your, u, ur, he, hes, she,
    shes, him, his, her, they, them, their, theyre, it, this, that, these, those, there, here, am,
    was, were, be, been, do, does, did, done, have, has, had, can, could, will, would, shall, may,
    might, go, goes, went, to, of, in, at, by, from, as, into, onto, about, around, up, out, "off",
    over, if, so, then, than, because, cuz, also, too, very, really, just, actually, even, ever,
    any, some, all, much, lot, bit, little, few, couple, quite, pretty, kind of, sort of, thing,
    stuff, something, anything, anyone, anybody, someone, somebody, everyone, please, pls, plz,
    thanks, thx, hi, hello, hey, dear, sir, coach, question, wonder, curious, want, wanna, like,
    think, thought, guess, heard, hear, read that, i read, said, say, told, tell, "true", possible,
    maybe, perhaps, usually, typically, generally, normally, exactly, basically, honestly,
    literally, apparently, recently, lately, ago, today, yesterday, tomorrow, tonight, way, one,
    try, seem, sure, well, "yes", yeah, lol, ugh, omg, etc, sorry, quick question, suffer, patient,
    people, person, folks, experience, notice, enjoy, mate, buddy, neighbor, internet, swear,
    swears by, reckon, last week, last month, last year, last night, year old, though, already,
    always, sometimes, put, come, came, let, whether, regarding, completely, totally, altogether,
    definitely, consider, occur, suggest, kindly, left, right, either, anymore, once, such, per, rd,
    th, nd, st, monday, tuesday, wednesday, thursday, friday, saturday, sunday, r, n, s, t, m, d,
    able, be able to, until, till, at least, truth, myth, real, confused, forum, website, google,
    facebook, youtube, article, leaflet, each, every, through, away, set, otherwise, straight,
    entire, easy, simple, simply, correct, proper, particular, specific, especially, certain,
    obviously, clearly, mainly, mostly, probably, hopefully, unfortunately, finally, eventually,
    somewhat, somehow, rather, almost, nearly, absolutely, seriously, truly, anyway, however,
    therefore, whatever, whenever, whom, whose, upon, within, among, across, along, towards,
    against, via, unless, else, everything, everybody, others, own, matter of fact, make sense,
    opinion, view, answer, understand, clue, learn, find out, found out, mention, talk, sound,
    supposedly, claim, insist, fan, fond, favorite, favourite, fancy, nice, lovely, damn, darn,
    stupid, silly, dumb, crazy, weird, strange, odd, funny, coincidence, case, situation, fact,
    ok so, okay so, oh, ah, um, hmm, btw, tbh, idk, im sure, kinda, sorta, gonna, gotta, didn, don,
    doesn, isn, ve, ll, re, mum says, guy, morning all, good morning, good evening, appreciate,
    grateful, cheers, plenty, loads, bunch, handful, piece, bowl, plate, cup, plain, ordinary,
    in the first place, for future reference, at all, as such, so far, at the moment, these days,
    right now i, past, january, february, april, june, july, august, september, october, november,
    december, believe, slice of, sort, saw, none, point, nobody, spent, later, i love, weekend,
    old wives tale, group, seen, sensible, bother, fuss, fair enough, to be honest, by the way,
    first timer, in laws, wife says, husband says, wife thinks, husband thinks, daughter says,
    daughter thinks, son says, brother says, sister says, friend says, asking for, yr old, yrs old,
    march, spend, send, strike, pick, club, date, any advice, any ideas, any idea, any thoughts,
    any suggestions, any tips, any help, any input, any insight, any comments, any recommendations,
    please help, please help me, help please, please advise, need help, need advice,
    need some advice, can anyone help, can you help, my question is, the question is, question is,
    what do you think, what are your thoughts, does anyone know, do you know, anyone know,
    want to know, like to know, need to know, let me know, i know, anyone else, anybody else,
    has anyone had, has anyone used, anyone tried, thank you, in advance, topic, thread, story,
    stories, update, query, insight, input, feedback, comment, fellow, anyways, additionally,
    lastly, firstly, secondly, meanwhile, roughly, approximately, approx, potentially, significant,
    significantly, fairly, relatively, virtually, ridiculously, incredibly, currently, presently,
    realize, realise, assume, suppose, imagine, hope, wish, decided, aware, keen, interested,
    interesting, curiosity, apparent, various, actual, general, in general, overall, personally,
    personal, regards, concerning, in terms of, for example, as well, for some reason, so called,
    desperate, help needed, is it possible, is it true, is there, are there, is there any way,
    is there a way, wtf, dear doctor, hi doctor, hello doctor, hi doc, hi all, hi guys, you guys,
    major, tend, tend to, period, period of time, successfully, share, receive, observe,
    bite the bullet, suspect, out there, by any chance, in any way, on earth, the heck,
    at this time, at this point, for sure, a while, thoughts on, i agree, i believe, in addition,
    presumably, surely, on average, any luck, wondering if, first question, second question,
    third question, another question, other question, last question, final question, side note,
    in other words, under the impression, out of curiosity, out of interest, rule of thumb,
    first hand, firsthand, on the other hand, on one hand, for the sake of, for gods sake,
    for goodness sake, organic, figure out, kidding, no kidding, driving me nuts, driving me crazy,
    driving me mad, driving me insane, cherry pick, piece of cake, in a nutshell, grain of salt,
    pinch of salt, food for thought, pain in the neck, pain in the ass, pain in the butt,
    rabbit hole, off the top of my head, bear in mind, keep in mind, touch wood, knock on wood,
    fingers crossed, heads up, the rest of the, bottom line, gut feeling, long story short,
    wrap my head around, hands down, long shot, give it a shot, worth a shot, indeed, thus, hence,
    moreover, furthermore, nowadays, whatsoever, imo, fyi, youve, youd, weve, theyve, theyd, itll,
    itd, thatll, yourself, themselves, herself, himself, amongst, merely, technically, facing,
    boils down to, lets face it, tip of the iceberg, essentially, evidently, evident]
- id: week
  role: common
  broaderTerms: [day]
  synonyms: [wk, wks, fortnight]
- id: advice
  role: common
  broaderTerms: [help]
  synonyms: [advise, tip, idea, guidance, suggestions, recommendations]
- id: again
  role: common
  broaderTerms: [recur]
- id: position
  role: common
- id: active
  role: common
- id: average
  role: common
- id: online
  role: common
  synonyms: [amazon, ebay, mail order]
- id: friend
  role: common
  synonyms: [colleague, coworker, roommate, flatmate, workmate]
- id: country
  role: common
  synonyms:
    [live in turkey, available in turkey, here in turkey, uk, usa, america, canada, australia,
    new zealand, england, scotland, ireland, britain, india, pakistan, bangladesh, philippines,
    malaysia, singapore, indonesia, thailand, japan, china, vietnam, spain, france, germany, italy,
    greece, portugal, mexico, south africa, nigeria, kenya, dubai, europe, asia]
- id: dry
  role: common
