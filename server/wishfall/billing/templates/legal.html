{% extends "web/base.html" %}

{% block title %}{{ translate(page ~ ".title") }}{% endblock %}

{% block header_actions %}
  <a class="text-button" href="/{{ other_page }}?lang={{ locale }}">{{ translate(other_page ~ ".link") }}</a>
{% endblock %}

{% block content %}
<article class="prose">
  <h1>{{ translate(page ~ ".title") }}</h1>
  <p class="secondary">{{ translate(page ~ ".summary") }}</p>
  {% for section in sections %}
  <h2>{{ translate(page ~ "." ~ section ~ ".heading") }}</h2>
  <p>{{ translate(page ~ "." ~ section ~ ".text") }}</p>
  {% endfor %}
</article>
{% endblock %}
