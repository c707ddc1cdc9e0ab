"""Address words of Russian, English, German and the Romance languages."""

from collections import defaultdict

from roadcue.places.terms import ORDINAL_MARK, fold_text

# Each group is a word and its abbreviations. An abbreviation can belong to several groups.
STREET_TYPE_GROUPS = """
    улица ул ulitsa ulica ul, проспект просп пр пркт prospekt, проезд пр прд proezd,
    переулок пер pereulok, шоссе ш shosse, площадь пл ploshchad, бульвар бул бульв б bulvar,
    набережная наб naberezhnaya, тупик туп, аллея ал, микрорайон мкр мкрн, тракт,
    street st str, road rd, avenue ave av, boulevard blvd bd boul, drive dr, lane ln, court ct,
    place pl, square sq, highway hwy, parkway pkwy, terrace ter, crescent cres, circle cir,
    straße str, platz pl, weg, gasse, allee all,
    rue r, chemin ch chem, impasse imp, route rte, quai, faubourg fbg, cours crs,
    calle carrer c cl, avenida avinguda av avda avd, paseo passeig pº pg pso,
    plaza plaça pl pza plz, carretera ctra, camino camí cno, ronda rda, rambla rbla,
    pasaje passatge pje ptge, travesía travessera travessa trav tv,
    rua r, praça pça pc, alameda al, estrada estr, rodovia rod, largo lgo, viaduto vd viad,
    via v, viale vle, piazza pza pzza p, piazzale ple, corso cso, strada str, vicolo vic
"""
NAME_WORD_GROUPS = """
    большая большой большое бол б, малая малый малое мал м, академика акад ак, генерала ген,
    маршала марш, имени им, верхняя верхний верх, нижняя нижний ниж, километр км,
    north n, south s, east e, west w, northeast ne, northwest nw, southeast se, southwest sw,
    saint sankt st, sainte ste, san sant são s, santa sta, santo sto, mount mt, fort ft,
    doctor doktor docteur doutor dr, professor profesor prof, general gen gal gral,
    presidente président pres, coronel cel, marechal mal, brigadeiro brig,
    hauptbahnhof hbf, bahnhof bf bhf
"""
ORDINAL_WORD_GROUPS = """
    первая первый first, вторая второй second, третья третий third, четвёртая четвёртый fourth,
    пятая пятый fifth, шестая шестой sixth, седьмая седьмой seventh, восьмая восьмой eighth,
    девятая девятый ninth, десятая десятый tenth
"""
# Numbers that streets are named after, in Roman numerals, Portuguese and Spanish.
CARDINAL_GROUPS = """
    2 ii dois, 3 iii três, 4 iv quatro cuatro, 5 cinco, 6 seis, 7 vii sete siete,
    8 viii oito ocho, 9 ix nove nueve, 10 dez diez, 11 xi onze once, 12 xii doze doce,
    13 xiii treze trece, 14 xiv catorze quatorze catorce, 15 xv quinze quince, 20 xx vinte veinte
"""
# Articles, prepositions, and the words that introduce a part of an address.
FILLER_WORDS = """
    the of and at in on near, der die das den dem am an im zum zur und,
    de del dels des du da do dos di della delle dei degli la le les el els los las il et y,
    на в у и, дом д корпус корп строение стр,
    город гор г посёлок пос село деревня дер район область обл край,
    no nº nr num número, россия рф russia deutschland germany france españa spain italia brasil usa
"""
# Words that German and its neighbors write both joined to a name and apart from it.
COMPOUND_SUFFIXES = tuple(fold_text("straße platz weg gasse allee ring damm ufer").split())


def parse_groups(text: str) -> list[list[str]]:
    return [group.split() for group in fold_text(text).split(",")]


def index_synonyms() -> dict[str, set[str]]:
    ordinal_groups = [
        [f"{number}{ORDINAL_MARK}", *group]
        for number, group in enumerate(parse_groups(ORDINAL_WORD_GROUPS), start=1)
    ]
    synonyms_by_term = defaultdict(set)
    groups = parse_groups(f"{STREET_TYPE_GROUPS},{NAME_WORD_GROUPS},{CARDINAL_GROUPS}")
    for group in groups + ordinal_groups:
        for term in group:
            synonyms_by_term[term].update(group)
    return dict(synonyms_by_term)


SYNONYMS_BY_TERM = index_synonyms()
STREET_TYPE_TERMS = {term for group in parse_groups(STREET_TYPE_GROUPS) for term in group}
FILLER_TERMS = {term for group in parse_groups(FILLER_WORDS) for term in group}
# People leave these out, so a name matches without them.
MINOR_TERMS = STREET_TYPE_TERMS | FILLER_TERMS

CONTRACTED_WORDS = {
    "пр-т": "проспект",
    "пр-кт": "проспект",
    "пр-д": "проезд",
    "б-р": "бульвар",
    "пр-к": "переулок",
    "м-н": "микрорайон",
    "р-н": "район",
    "p.za": "piazza",
    "p.zza": "piazza",
    "p.le": "piazzale",
    "v.le": "viale",
    "c.so": "corso",
}
