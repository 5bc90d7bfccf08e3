{% extends "guest/layout.html" %}
{% from "web/components.html" import empty_state %}

{% block title %}{{ translate("notFound.title") }}{% endblock %}

{% block page %}
<main class="container page">
  {{ empty_state("link", translate("notFound.title"), translate("notFound.text"), heading="h1") }}
</main>
{% endblock %}
