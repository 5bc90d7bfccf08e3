{% macro timestamp(moment) -%}
<time datetime="{{ moment.isoformat(timespec='seconds') }}">{{ moment.day }} {{ moment.strftime("%b %Y, %H:%M") }} UTC</time>
{%- endmacro %}

{% macro report_text(report) -%}
{% if report.text %}<p class="user-text" dir="auto">{{ report.text }}</p>{% else %}<p class="secondary">No details given.</p>{% endif %}
{%- endmacro %}

{% macro gift_list(gifts) -%}
<p class="metadata">Gifts: {{ gifts | length }}</p>
<ul class="gift-list" tabindex="0" aria-label="Gifts">
  {% for gift in gifts %}
  <li>
    {% if gift.photo %}
    <a href="{{ gift.photo.detail_url }}" target="_blank"><img class="thumbnail" src="{{ gift.photo.grid_url }}" alt="Photo of {{ gift.title }}" loading="lazy"></a>
    {% else %}
    <span class="thumbnail"></span>
    {% endif %}
    {# The URL is text: a moderator should not open a reported link by accident. #}
    <div><p>{{ gift.title }}</p><p class="metadata">{{ gift.url }}</p></div>
  </li>
  {% endfor %}
</ul>
{%- endmacro %}
