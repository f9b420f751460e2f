<table class="facts">
  <tr><th>Buyer</th><td class="user-text">{{ buyer_names }}</td></tr>
  <tr><th>Seller</th><td class="user-text">{{ seller_names }}</td></tr>
  <tr><th>Agreement accepted</th><td>{{ accepted_on | date }}</td></tr>
</table>
