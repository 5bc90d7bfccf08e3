from bs4 import BeautifulSoup

MARKUP = "<img src=x onerror=alert(1)>\"&'</title>"


def parse_html(response):
    return BeautifulSoup(response.text, "lxml")


def list_texts(page, selector):
    return [element.get_text(" ", strip=True) for element in page.select(selector)]
