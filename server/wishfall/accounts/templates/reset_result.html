{% extends "web/base.html" %}
{% from "web/components.html" import empty_state %}

{% set key = "done" if is_reset else "invalid" %}

{% block title %}{{ translate(key ~ "_title") }}{% endblock %}

{% block content %}
{% call empty_state("checkmark" if is_reset else "link", translate(key ~ "_title"), translate(key ~ "_text"), heading="h1") %}
<a class="button" href="wishfall://">{{ translate("open_app") }}</a>
{% endcall %}
{% endblock %}
