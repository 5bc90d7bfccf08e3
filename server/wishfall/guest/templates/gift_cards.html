{% from "web/icons.html" import icon %}
{# Evaluated once, because a call costs more than the rest of a card. #}
{% set lock_icon = icon("lock") %}
{% set checkmark_icon = icon("checkmark") %}
{% set link_icon = icon("link") %}
{% set open_icon = icon("open") %}
{% set link_label = translate("privateLink.label") %}
{% set reserve_label = translate("gift.reserve") %}
{% set buy_label = translate("gift.buy") %}

{% for gift in page.gifts %}
{% set gift_id = gift.id | string %}
<li class="gift" data-gift-id="{{ gift_id }}" data-reservation="{{ 'other' if gift.is_reserved else 'none' }}">
  <div class="gift-text">
    <h3 id="title-{{ gift_id }}" class="gift-title" title="{{ gift.title }}">{{ gift.title }}</h3>
    <p class="gift-store metadata">{{ gift.store_name }}</p>
    <p class="gift-price">{{ gift.price_text }}{% if gift.is_out_of_stock %} <span class="metadata">{{ translate("gift.outOfStock") }}</span>{% endif %}</p>
  </div>
  <div class="gift-media">
    {% if gift.photo %}
    <img class="gift-photo{% if gift.is_photo_cropped %} cropped{% endif %}" src="{{ build_relative_photo(gift.photo).grid_url }}" alt=""{% if loop.index > 4 %} loading="lazy"{% endif %}>
    {% else %}
    <span class="gift-photo placeholder" aria-hidden="true">{{ gift.store_name[:1] }}</span>
    {% endif %}
    <span class="badge gift-badge">{{ lock_icon }}{{ checkmark_icon }}<span>{{ translate("gift.reserved") if gift.is_reserved else "" }}</span></span>
    <button type="button" class="gift-link" data-action="show-reservation" title="{{ link_label }}" aria-label="{{ link_label }}">{{ link_icon }}</button>
  </div>
  <button type="button" id="action-{{ gift_id }}" class="button button-small" data-action="reserve" aria-describedby="title-{{ gift_id }}"{% if gift.is_reserved or not page.accepts_reservations %} disabled{% endif %}>{{ reserve_label }}</button>
  <a id="buy-{{ gift_id }}" class="text-button" href="{{ gift.url }}" target="_blank" rel="noopener noreferrer nofollow" aria-describedby="title-{{ gift_id }}">{{ buy_label }}{{ open_icon }}</a>
</li>
{% endfor %}
