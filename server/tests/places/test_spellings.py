"""Each test searches one map, in which every expected address has a similar, nearer one."""

import pytest

ADDRESSES = {
    "Новая улица": ["29", "29 к1", "29 к2", "29 с2", "вл29", "29А", "29/2"],
    "Новый проезд": ["29"],
    "улица Мира": ["5"],
    "проспект Мира": ["5"],
    "Малая Бронная улица": ["4"],
    "Большая Бронная улица": ["4"],
    "Зелёная улица": ["3"],
    "8-я Парковая улица": ["6"],
    "6-я Парковая улица": ["8"],
    "улица 8 Марта": ["8"],
    "Hauptweg": ["7"],
    "Hauptstraße": ["7", "7a", "12-16"],
    "Römerstraße": ["2"],
    "Mannheimer Straße": ["1"],
    "Friedrich-Ebert-Straße": ["4"],
    "Friedrich-Ebert-Anlage": ["4"],
    "Rue de l'Église": ["10", "10 bis"],
    "Carrer d'Aragó": ["20"],
    "Avenida São João": ["300"],
    "Rua 9 de Novembro": ["2"],
    "Rua 15 de Novembro": ["2"],
    "Piazza Garibaldi": ["9"],
    "West 42nd Street": ["11"],
    "St. Mary's Road": ["10250"],
}


@pytest.fixture(autouse=True)
def add_addresses(osm):
    for row, (street, house_numbers) in enumerate(ADDRESSES.items()):
        for column, house_number in enumerate(house_numbers):
            tags = {"addr:street": street, "addr:housenumber": house_number}
            osm.add_node((column * 50, row * 100), tags)


@pytest.fixture
def assert_first_results(search):
    async def compare_first_results(expected_names_by_query):
        names_by_query = {
            query: [place["name"] for place in await search(query)][:1]
            for query in expected_names_by_query
        }
        assert names_by_query == {query: [name] for query, name in expected_names_by_query.items()}

    return compare_first_results


async def test_s1_block_spellings_find_the_same_house(assert_first_results):
    spellings = ["29к2", "29 к2", "29 корпус 2", "29, корп. 2", "д. 29 к.2", "29k2"]

    await assert_first_results({f"Новая улица {item}": "Новая улица, 29 к2" for item in spellings})


async def test_house_suffixes_are_told_apart(assert_first_results):
    await assert_first_results(
        {
            "новая 29": "Новая улица, 29",
            "новая 29 стр 2": "Новая улица, 29 с2",
            "новая 29-а": "Новая улица, 29А",
            "новая 29 лит. A": "Новая улица, 29А",
            "новая 29/2": "Новая улица, 29/2",
            "новая владение 29": "Новая улица, вл29",
            "hauptstraße 7 A": "Hauptstraße, 7a",
            "10bis rue de l'église": "Rue de l'Église, 10 bis",
        }
    )


async def test_number_inside_a_range_finds_the_house(assert_first_results):
    await assert_first_results({"Hauptstraße 14": "Hauptstraße, 12-16"})


async def test_s2_folded_letters_find_the_same_place(assert_first_results):
    await assert_first_results(
        {
            "ЗЕЛЕНАЯ улица 3": "Зелёная улица, 3",
            "hauptstrasse 7": "Hauptstraße, 7",
            "roemerstrasse 2": "Römerstraße, 2",
            "romerstrasse 2": "Römerstraße, 2",
            "Ro\u0308merstraße 2": "Römerstraße, 2",
            "rue de l’eglise 10": "Rue de l'Église, 10",
            "avenida sao joao 300": "Avenida São João, 300",
        }
    )


async def test_s3_abbreviations_find_the_address(assert_first_results):
    await assert_first_results(
        {
            "ул.Новая 29": "Новая улица, 29",
            "пр-т Мира, д. 5": "проспект Мира, 5",
            "Б. Бронная 4": "Большая Бронная улица, 4",
            "Hauptstr. 7": "Hauptstraße, 7",
            "Hauptstr 7": "Hauptstraße, 7",
            "Friedr.-Ebert-Anlage 4": "Friedrich-Ebert-Anlage, 4",
            "c/ Aragó, nº 20": "Carrer d'Aragó, 20",
            "Av. S. João 300": "Avenida São João, 300",
            "P.za Garibaldi 9": "Piazza Garibaldi, 9",
            "11 W 42 St": "West 42nd Street, 11",
        }
    )


async def test_s3_number_first_finds_the_address(assert_first_results):
    await assert_first_results(
        {
            "29 Новая улица": "Новая улица, 29",
            "5 ул. Мира": "улица Мира, 5",
            "7 Hauptstraße": "Hauptstraße, 7",
            "10250 Saint Marys Rd": "St. Mary's Road, 10250",
        }
    )


async def test_number_in_a_street_name_is_not_the_house(assert_first_results):
    await assert_first_results(
        {
            "8 6-я Парковая": "6-я Парковая улица, 8",
            "6 парковая 8": "6-я Парковая улица, 8",
            "шестая парковая 8": "6-я Парковая улица, 8",
            "8-го марта 8": "улица 8 Марта, 8",
        }
    )


async def test_one_typo_is_corrected(assert_first_results):
    await assert_first_results(
        {
            "зелнеая 3": "Зелёная улица, 3",
            "зеленя 3": "Зелёная улица, 3",
            "зилёная 3": "Зелёная улица, 3",
            "зеленная 3": "Зелёная улица, 3",
            "зелёная улциа 3": "Зелёная улица, 3",
            "römerstrßae 2": "Römerstraße, 2",
            "garbald": "Piazza Garibaldi",
        }
    )


async def test_spacing_does_not_matter(assert_first_results):
    await assert_first_results(
        {
            "haupt straße 7": "Hauptstraße, 7",
            "mannheimerstr. 1": "Mannheimer Straße, 1",
            "piazzagaribaldi 9": "Piazza Garibaldi, 9",
            "piazza gari baldi 9": "Piazza Garibaldi, 9",
        }
    )


async def test_pasted_postal_address_is_found(assert_first_results):
    await assert_first_results(
        {
            "125009, Россия, г. Москва, ул. Новая, д. 29, кв. 2": "Новая улица, 29",
            "Тверская область, г Тверь, ул Новая, стр 29": "Новая улица, 29",
            "Hauptstraße 7\n69117 Heidelberg, Deutschland": "Hauptstraße, 7",
        }
    )


async def test_word_shortened_without_a_dot_is_completed(assert_first_results):
    await assert_first_results(
        {"зел улица 3": "Зелёная улица, 3", "friedrich ebert anl 4": "Friedrich-Ebert-Anlage, 4"}
    )


async def test_number_in_a_name_is_found_as_a_word_or_a_roman_numeral(assert_first_results):
    await assert_first_results(
        {f"{number} de novembro 2": "Rua 15 de Novembro, 2" for number in ("quinze", "XV")}
    )


async def test_russian_typed_on_the_latin_layout_is_found(assert_first_results):
    await assert_first_results(
        {"ptktyfz 3": "Зелёная улица, 3", ",jkmifz ,hjyyfz 4": "Большая Бронная улица, 4"}
    )
