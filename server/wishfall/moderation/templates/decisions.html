{% extends "moderation/layout.html" %}
{% from "moderation/components.html" import report_text, timestamp %}
{% from "web/components.html" import empty_state %}

{% set tab = "decisions" %}

{% block title %}Past decisions{% endblock %}

{% block list %}
{% for report, event_title, moderator_email in decisions %}
<article class="decision">
  <div>
    <h2 dir="auto">{{ event_title }}</h2>
    <p class="metadata">{{ report.reason | capitalize }} · reported {{ timestamp(report.created_at) }}</p>
  </div>
  {{ report_text(report) }}
  <div>
    {% if report.status == "actioned" %}<span class="badge badge-danger">Taken down</span>{% else %}<span class="badge">Dismissed</span>{% endif %}
    <p class="metadata">{{ moderator_email or "Deleted account" }}<br>{{ timestamp(report.decided_at) }}</p>
  </div>
</article>
{% else %}
{{ empty_state("flag", "No decisions yet", "Reports that you dismiss or act on are listed here.") }}
{% endfor %}
{% endblock %}
