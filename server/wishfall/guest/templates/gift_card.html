{% from "web/icons.html" import icon %}
<li class="gift" data-gift-id="{{ gift.id }}" data-reservation="{{ 'other' if gift.is_reserved else 'none' }}">
  <div class="gift-text">
    <h3 id="title-{{ gift.id }}" class="gift-title" title="{{ gift.title }}">{{ gift.title }}</h3>
    <p class="gift-store metadata">{{ gift.store_name }}</p>
    <p class="gift-price">{{ gift.price_text }}{% if gift.is_out_of_stock %} <span class="metadata">{{ translate("gift.outOfStock") }}</span>{% endif %}</p>
  </div>
  <div class="gift-media">
    {% if photo %}
    <img class="gift-photo{% if gift.is_photo_cropped %} cropped{% endif %}" src="{{ photo.grid_url }}" alt=""{% if is_lazy %} loading="lazy"{% endif %}>
    {% else %}
    <span class="gift-photo placeholder" aria-hidden="true">{{ gift.store_name[:1] }}</span>
    {% endif %}
    <span class="badge gift-badge">{{ icon("lock") }}{{ icon("checkmark") }}<span>{{ translate("gift.reserved") if gift.is_reserved else "" }}</span></span>
    <button type="button" class="gift-link" data-action="show-reservation" title="{{ translate('privateLink.label') }}" aria-label="{{ translate('privateLink.label') }}">{{ icon("link") }}</button>
  </div>
  <button type="button" id="action-{{ gift.id }}" class="button button-small" data-action="reserve" aria-describedby="title-{{ gift.id }}"{% if gift.is_reserved or not accepts_reservations %} disabled{% endif %}>{{ translate("gift.reserve") }}</button>
  <a id="buy-{{ gift.id }}" class="text-button" href="{{ gift.url }}" target="_blank" rel="noopener noreferrer nofollow" aria-describedby="title-{{ gift.id }}">{{ translate("gift.buy") }}{{ icon("open") }}</a>
</li>
